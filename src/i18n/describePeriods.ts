import type { Period } from '../domain/advice/types';
import type { Formatter } from './formatter';

/** "all day", "until 12:00", "from 13:00" or "13:00–15:00". */
export function describePeriod(format: Formatter, period: Period): string {
  const { t } = format;
  if (period.isFromStart && period.isUntilEnd) {
    return t(Date.parse(period.start) <= format.nowMs ? 'period.restOfDay' : 'period.allDay');
  }
  if (period.isFromStart) return t('period.until', { time: format.formatTime(period.end) });
  if (period.isUntilEnd) return t('period.from', { time: format.formatTime(period.start) });
  return format.formatRange(period);
}

export function describePeriods(format: Formatter, periods: Period[]): string {
  const [first, second] = periods;
  const last = periods[periods.length - 1];
  if (!first || !last) return '';
  if (!second) return describePeriod(format, first);
  if (second === last) {
    return format.t('period.pair', { first: describePeriod(format, first), second: describePeriod(format, second) });
  }
  const range = describePeriod(format, { ...first, end: last.end, isUntilEnd: last.isUntilEnd });
  return format.t('period.intermittent', { range });
}
