import type { Units } from '../domain/settings';

export type LocalePreferences = Units & {
  uses24HourClock: boolean;
  /** True where dates read "May 12" instead of "12 May". */
  isMonthFirst: boolean;
  /** The phone's IANA zone; always one that `domain/localTime` knows. */
  timeZone: string;
};

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
