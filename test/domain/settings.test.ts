import { createDefaultSettings, getAdviceSettings, validateTimeRange } from '../../src/domain/settings';

const DEFAULT_SETTINGS = createDefaultSettings({ tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' });

test('the default is the best 60-minute wash at home at any time', () => {
  const expected = { washMode: 'home', durationMin: 60, strategy: 'best', availability: null };

  expect(getAdviceSettings(DEFAULT_SETTINGS)).toEqual(expected);
});

test('the default duration at a car wash is 20 minutes', () => {
  expect(getAdviceSettings({ ...DEFAULT_SETTINGS, washMode: 'carwash' }).durationMin).toBe(20);
});

test('the notification is off by default and set for 19:00', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({ notifyEnabled: false, notifyTime: '19:00' });
});

test('the free hours apply once they are enabled', () => {
  const settings = { ...DEFAULT_SETTINGS, isAvailabilityEnabled: true };

  expect(getAdviceSettings(settings).availability).toEqual(settings.availability);
});

test.each([
  ['16:00', '17:00', null],
  ['16:00', '16:59', 'shorter_than_wash'],
  ['16:10', '17:10', 'no_quarter_hour'],
  ['16:10', '17:15', null],
  ['16:00', '16:00', 'reversed'],
  ['22:00', '06:00', 'reversed'],
])('for a 60-minute wash, the range %s to %s has the error %s', (start, end, expectedError) => {
  expect(validateTimeRange({ start, end }, 60)).toBe(expectedError);
});
