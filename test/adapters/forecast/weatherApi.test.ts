import { parseWeatherApiResponse } from '../../../src/adapters/forecast/weatherApi';
import { calculateSunTimes } from '../../../src/domain/sunTimes';
import { parseLocalTime } from '../../fixtures/buildForecast';
import { HYDERABAD, PORTLAND } from '../../fixtures/places';
import {
  buildWeatherApiDay,
  buildWeatherApiHour,
  buildWeatherApiResponse,
  FETCHED_AT,
  FIRST_EPOCH,
} from './responseBodies';

function parseDay(values: object, timeZone?: string) {
  return parseWeatherApiResponse(buildWeatherApiResponse([buildWeatherApiDay(values)], timeZone), PORTLAND, FETCHED_AT);
}

function parseHours(...hour: object[]) {
  return parseDay({ hour }).hours;
}

test('a response is converted to a primary forecast', () => {
  expect(parseDay({})).toEqual({
    placeId: PORTLAND.id,
    fetchedAt: '2026-05-12T16:00:00.000Z',
    horizonEnd: '2026-05-12T17:00:00.000Z',
    source: 'primary',
    hours: [
      {
        time: '2026-05-12T16:00:00.000Z',
        tempC: 22.4,
        windKph: 14,
        gustKph: 21.6,
        rainChancePct: 10,
        snowChancePct: 2,
        precipMm: 0.1,
        uv: 5,
        cloudPct: 20,
        isDay: true,
      },
    ],
    days: [{ date: '2026-05-12', sunrise: '2026-05-12T12:42:00.000Z', sunset: '2026-05-13T03:31:00.000Z' }],
  });
});

describe('hours', () => {
  test('a missing gust, snow chance or UV index is null', () => {
    const hours = parseHours(buildWeatherApiHour(0, { gust_kph: undefined, chance_of_snow: undefined, uv: null }));

    expect(hours[0]).toMatchObject({ gustKph: null, snowChancePct: null, uv: null });
  });

  test('hours are sorted by time, and a gap stays a gap', () => {
    const hours = parseHours(buildWeatherApiHour(3), buildWeatherApiHour(0), buildWeatherApiHour(1));

    expect(hours.map(({ time }) => time)).toEqual(['09:00', '10:00', '12:00'].map((time) => parseLocalTime(time)));
  });

  test('the first of two hours with the same time is kept', () => {
    const hours = parseHours(buildWeatherApiHour(0, { temp_c: 1 }), buildWeatherApiHour(0, { temp_c: 2 }));

    expect(hours.map(({ tempC }) => tempC)).toEqual([1]);
  });

  test('an hour can start on the UTC half hour', () => {
    const day = buildWeatherApiDay({ hour: [buildWeatherApiHour(0.5)] });

    const forecast = parseWeatherApiResponse(buildWeatherApiResponse([day], HYDERABAD.tz), HYDERABAD, FETCHED_AT);

    expect(forecast.horizonEnd).toBe('2026-05-12T17:30:00.000Z');
  });

  test.each([
    { precip_mm: -0.1 },
    { precip_mm: 9999 },
    { chance_of_rain: -1 },
    { chance_of_rain: 101 },
    { chance_of_snow: -1 },
    { temp_c: -9999 },
    { wind_kph: -1 },
    { gust_kph: -1 },
    { uv: -1 },
    { cloud: 101 },
    { time_epoch: 0 },
    { time_epoch: FIRST_EPOCH * 1000 },
    { time_epoch: 1e300 },
  ])('an hour with %j is removed', (values) => {
    const hours = parseHours(buildWeatherApiHour(0), buildWeatherApiHour(1, values));

    expect(hours.map(({ time }) => time)).toEqual([parseLocalTime('09:00')]);
  });
});

describe('sun times', () => {
  test.each([
    ['12:05 AM', '12:30 PM', '00:05', '12:30'],
    ['11:59 AM', '11:59 PM', '11:59', '23:59'],
  ])('%s and %s are read as %s and %s', (sunrise, sunset, expectedSunrise, expectedSunset) => {
    const { days } = parseDay({ astro: { sunrise, sunset } });

    expect(days[0]).toMatchObject({ sunrise: parseLocalTime(expectedSunrise), sunset: parseLocalTime(expectedSunset) });
  });

  test('astro strings are read in tz_id', () => {
    expect(parseDay({}, 'America/Denver').days[0]?.sunrise).toBe(parseLocalTime('04:42'));
  });

  test("astro strings are read in the place's zone when tz_id is unknown", () => {
    expect(parseDay({}, 'America/Not_In_The_Zone_Data').days[0]?.sunrise).toBe(parseLocalTime('05:42'));
  });

  test.each([
    { sunrise: 'Polar Day', sunset: 'Polar Day' },
    { sunrise: 'Polar Night', sunset: 'Polar Night' },
    { sunrise: 'No sunrise', sunset: '08:31 PM' },
    { sunrise: '02:55 AM', sunset: '12:03 AM' },
    { sunrise: '05:42 AM', sunset: '13:75 PM' },
    undefined,
  ])('both are calculated when astro is %j', (astro) => {
    expect(parseDay({ astro }).days).toEqual([calculateSunTimes('2026-05-12', PORTLAND)]);
  });
});

describe('an invalid body throws', () => {
  test.each([null, '<html></html>', [], {}, { error: { code: 2006, message: 'Invalid key.' } }])('body %j', (body) => {
    expect(() => parseWeatherApiResponse(body, PORTLAND, FETCHED_AT)).toThrow('Invalid input');
  });

  test.each(['time_epoch', 'temp_c', 'wind_kph', 'chance_of_rain', 'precip_mm', 'cloud', 'is_day'])(
    'an hour without %s',
    (field) => {
      expect(() => parseHours(buildWeatherApiHour(0), buildWeatherApiHour(1, { [field]: undefined }))).toThrow(field);
    },
  );

  test.each(['2026-02-30', '0001-01-01', 'Tuesday'])('date %s', (date) => {
    expect(() => parseDay({ date })).toThrow('date');
  });

  test('no hours', () => {
    expect(() => parseHours()).toThrow(RangeError);
  });

  test('hours a year apart', () => {
    expect(() => parseHours(buildWeatherApiHour(0), buildWeatherApiHour(365 * 24))).toThrow(RangeError);
  });
});
