import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';
import { createDeviceLocale } from '../../../src/adapters/native/deviceLocale';
import { isKnownTimeZone } from '../../../src/domain/localTime';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function getPreferences(locale: Partial<Locale>, calendar: Partial<Calendar> = {}) {
  const emptyLocale = { measurementSystem: null, temperatureUnit: null, regionCode: null };
  jest.mocked(getLocales).mockReturnValue([{ ...emptyLocale, ...locale } as Locale]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: null, uses24hourClock: null, ...calendar } as Calendar]);
  return createDeviceLocale().getPreferences();
}

test.each([
  ['us', 'fahrenheit', { tempUnit: 'F', rainUnit: 'in', windUnit: 'mph' }],
  ['uk', 'celsius', { tempUnit: 'C', rainUnit: 'mm', windUnit: 'mph' }],
  ['metric', 'celsius', { tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' }],
  ['us', 'celsius', { tempUnit: 'C', rainUnit: 'in', windUnit: 'mph' }],
  [null, null, { tempUnit: 'C', rainUnit: 'mm', windUnit: 'kph' }],
] as const)('measurement system %s with temperature unit %s gives %j', (measurementSystem, temperatureUnit, units) => {
  expect(getPreferences({ measurementSystem, temperatureUnit })).toMatchObject(units);
});

test.each([
  ['US', true],
  ['GB', false],
  [null, false],
])('region %s gives isMonthFirst %s', (regionCode, isMonthFirst) => {
  expect(getPreferences({ regionCode }).isMonthFirst).toBe(isMonthFirst);
});

test('the clock format follows the phone setting, not the region', () => {
  expect(getPreferences({ regionCode: 'DE' }, { uses24hourClock: false }).uses24HourClock).toBe(false);
});

test("the time zone is the phone's", () => {
  expect(getPreferences({}, { timeZone: 'Asia/Kolkata' }).timeZone).toBe('Asia/Kolkata');
});

test.each(['America/Not_In_Zone_Data', null])('time zone %s is replaced by a known zone', (timeZone) => {
  expect(isKnownTimeZone(getPreferences({}, { timeZone }).timeZone)).toBe(true);
});

test('the region decides the units and the clock that the locale does not report', () => {
  expect(getPreferences({ regionCode: 'US' })).toMatchObject({
    rainUnit: 'in',
    windUnit: 'mph',
    uses24HourClock: false,
  });
});
