import { getCalendars, getLocales } from 'expo-localization';
import { guessRuntimeTimeZone, isKnownTimeZone } from '../../domain/localTime';
import type { DeviceLocale, LocalePreferences } from '../../services/deviceLocale';

/** ISO 3166 codes of the regions that write the month before the day. */
const MONTH_FIRST_REGION_CODES = new Set(['US', 'CA', 'PH', 'GU', 'AS', 'MP', 'VI', 'CN', 'TW', 'JP', 'KR', 'HU']);

/** For a locale that reports no measurement system. */
const MEASUREMENT_SYSTEM_BY_REGION: Record<string, 'us' | 'uk'> = { US: 'us', GB: 'uk' };

/** The phone's zone can be newer than the bundled zone data; a known zone with the same offsets then replaces it. */
export function getDeviceTimeZone(): string {
  const [{ timeZone }] = getCalendars();
  return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : guessRuntimeTimeZone();
}

function getPreferences(): LocalePreferences {
  const [{ measurementSystem: reportedSystem, temperatureUnit, regionCode }] = getLocales();
  const measurementSystem = reportedSystem ?? MEASUREMENT_SYSTEM_BY_REGION[regionCode ?? ''];
  const [{ uses24hourClock }] = getCalendars();
  return {
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    rainUnit: measurementSystem === 'us' ? 'in' : 'mm',
    windUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mph' : 'kph',
    uses24HourClock: uses24hourClock ?? regionCode !== 'US',
    isMonthFirst: regionCode !== null && MONTH_FIRST_REGION_CODES.has(regionCode),
    timeZone: getDeviceTimeZone(),
  };
}

export function createDeviceLocale(): DeviceLocale {
  return { getPreferences };
}
