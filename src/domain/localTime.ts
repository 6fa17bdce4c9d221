// The only module that uses time zone data. moment-timezone bundles its own zone data, whereas Intl is unreliable for named
// zones on Hermes. Instants are epoch milliseconds, dates are YYYY-MM-DD and clock times are HH:mm.
import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not in the zone data`);
  return zone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Returns the zone that matches the JavaScript runtime's UTC offsets. */
export function guessRuntimeTimeZone(): string {
  return moment.tz.guess(true);
}

/** Returns the minutes east of UTC. */
export function getUtcOffsetMin(instantMs: number, timeZone: string): number {
  return -getZone(timeZone).utcOffset(instantMs);
}

export function toIsoString(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

function toLocalIsoString(instantMs: number, timeZone: string): string {
  return toIsoString(instantMs + getUtcOffsetMin(instantMs, timeZone) * MINUTE_MS);
}

export function getLocalDate(instantMs: number, timeZone: string): string {
  return toLocalIsoString(instantMs, timeZone).slice(0, 10);
}

export function getLocalClockTime(instantMs: number, timeZone: string): string {
  return toLocalIsoString(instantMs, timeZone).slice(11, 16);
}

/** A clock time that a clock change skips moves forward; one that it repeats resolves to its first occurrence. */
export function getInstantMs(date: string, clockTime: string, timeZone: string): number {
  const localMs = Date.parse(`${date}T${clockTime}:00Z`);
  return localMs + getZone(timeZone).parse(localMs) * MINUTE_MS;
}

export function getStartOfDateMs(date: string, timeZone: string): number {
  return getInstantMs(date, '00:00', timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

export function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function toClockTime(minuteOfDay: number): string {
  return toIsoString(minuteOfDay * MINUTE_MS).slice(11, 16);
}
