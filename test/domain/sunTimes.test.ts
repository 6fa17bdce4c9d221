import { getLocalDate, MINUTE_MS } from '../../src/domain/localTime';
import { calculateSunTimes } from '../../src/domain/sunTimes';
import { MADRID, TROMSO } from '../fixtures/places';

const REYKJAVIK = { ...TROMSO, lat: 64.15, lon: -21.94, tz: 'Atlantic/Reykjavik' };

test.each([
  ['sunrise', '2026-06-21T06:45+02:00'],
  ['sunset', '2026-06-21T21:48+02:00'],
] as const)('the %s in Madrid at the solstice is within 2 minutes of %s', (event, expectedTime) => {
  const errorMs = Date.parse(calculateSunTimes('2026-06-21', MADRID)[event]) - Date.parse(expectedTime);

  expect(Math.abs(errorMs)).toBeLessThan(2 * MINUTE_MS);
});

test('the polar night has no sun times', () => {
  expect(calculateSunTimes('2026-12-21', TROMSO)).toEqual({ date: '2026-12-21', sunrise: null, sunset: null });
});

test('the polar day lasts from local midnight to the next', () => {
  expect(calculateSunTimes('2026-06-21', TROMSO)).toMatchObject({
    sunrise: '2026-06-20T22:00:00.000Z',
    sunset: '2026-06-21T22:00:00.000Z',
  });
});

test('a sunset after midnight belongs to the date of its sunrise', () => {
  const { sunset } = calculateSunTimes('2026-06-21', REYKJAVIK);

  expect(getLocalDate(Date.parse(sunset), REYKJAVIK.tz)).toBe('2026-06-22');
});

test.each([
  { lat: 1.87, lon: -157.43, tz: 'Pacific/Kiritimati' },
  { lat: -13.83, lon: -171.77, tz: 'Pacific/Apia' },
  { lat: -14.28, lon: -170.7, tz: 'Pacific/Pago_Pago' },
])('beside the date line, the sunrise in $tz is on the requested date', (location) => {
  const { sunrise } = calculateSunTimes('2026-05-12', { ...MADRID, ...location });

  expect(getLocalDate(Date.parse(sunrise), location.tz)).toBe('2026-05-12');
});
