import { getUtcOffsetMin, toClockTime } from '../domain/localTime';
import type { Place } from '../domain/place';
import type { Formatter } from './formatter';

export function describePlace({ t }: Formatter, place: Place | null): string {
  return place?.label || t('common.currentLocation');
}

/** The date is added when it is not today's, or when `includesDate`. */
export function describeLastChecked(format: Formatter, fetchedAt: string, includesDate: boolean): string {
  const time = format.formatTime(fetchedAt);
  const date = format.getDate(fetchedAt);
  if (!includesDate && date === format.today) return format.t('status.lastChecked', { time });
  return format.t('status.lastChecked', { time: format.t('time.withDate', { time, date: format.formatDate(date) }) });
}

/** Names the place's zone, or returns null when its clock agrees with the phone's. */
export function describeTimeZone(format: Formatter, timeZone: string, phoneTimeZone: string): string | null {
  const offsetMin = getUtcOffsetMin(format.nowMs, timeZone);
  if (offsetMin === getUtcOffsetMin(format.nowMs, phoneTimeZone)) return null;
  const zone = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  const hours = toClockTime(Math.abs(offsetMin)).replace(/^0|:00$/g, '');
  return format.t('status.timeZone', { zone, offset: `${offsetMin < 0 ? '−' : '+'}${hours}` });
}
