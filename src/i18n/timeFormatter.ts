import type { TFunction } from 'i18next';
import type { TimeRange } from '../domain/interval';
import { countDaysBetween, getLocalClockTime, getLocalDate, getWeekdayIndex } from '../domain/localTime';
import type { LocalTimeRange } from '../domain/settings';

export type TimeFormatOptions = {
  t: TFunction;
  locale: { uses24HourClock: boolean; isMonthFirst: boolean };
  timeZone: string;
  nowMs: number;
};

/** An ISO string or epoch milliseconds. */
type Instant = string | number;

export function createTimeFormatter({ t, locale, timeZone, nowMs }: TimeFormatOptions) {
  const today = getLocalDate(nowMs, timeZone);
  const weekdayNames = {
    long: t('date.weekdays', { returnObjects: true }),
    short: t('date.shortWeekdays', { returnObjects: true }),
  };
  const monthNames = t('date.months', { returnObjects: true });
  const getDate = (instant: Instant) => getLocalDate(new Date(instant).getTime(), timeZone);
  const getClockTime = (instant: Instant) => getLocalClockTime(new Date(instant).getTime(), timeZone);

  function toTwelveHour(clockTime: string) {
    const hour = Number(clockTime.slice(0, 2));
    return { time: `${hour % 12 || 12}${clockTime.slice(2)}`, period: t(hour < 12 ? 'time.am' : 'time.pm') };
  }

  /** "16:00" or "4 PM". */
  function formatClockTime(clockTime: string): string {
    if (locale.uses24HourClock) return clockTime;
    const { time, period } = toTwelveHour(clockTime);
    return t('time.twelveHour', { time: time.replace(':00', ''), period });
  }

  /** "16:00–17:00" or "4:00–5:00 PM". */
  function formatClockRange(range: LocalTimeRange): string {
    if (locale.uses24HourClock) return t('time.range', range);
    const start = toTwelveHour(range.start);
    const end = toTwelveHour(range.end);
    const isSamePeriod = start.period === end.period && range.start < range.end;
    const startText = isSamePeriod ? start.time : t('time.twelveHour', start);
    return t('time.range', { start: startText, end: t('time.twelveHour', end) });
  }

  function formatTime(instant: Instant): string {
    return formatClockTime(getClockTime(instant));
  }

  function formatRange({ start, end }: TimeRange): string {
    return formatClockRange({ start: getClockTime(start), end: getClockTime(end) });
  }

  function formatWeekday(date: string, length: 'long' | 'short' = 'long'): string {
    return weekdayNames[length][getWeekdayIndex(date)] ?? date;
  }

  /** "12 May" or "May 12". */
  function formatDate(date: string): string {
    const month = monthNames[Number(date.slice(5, 7)) - 1] ?? '';
    return t(locale.isMonthFirst ? 'date.monthFirst' : 'date.dayFirst', { day: Number(date.slice(8)), month });
  }

  /** "Today", "Tomorrow" or "Thursday". */
  function formatDayName(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('date.today');
    return dayOffset === 1 ? t('date.tomorrow') : formatWeekday(date);
  }

  /** "today", "tomorrow" or "on Thursday". */
  function formatDayPhrase(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('date.onToday');
    return dayOffset === 1 ? t('date.onTomorrow') : t('date.onWeekday', { weekday: formatWeekday(date) });
  }

  /** "05:00 tomorrow". Midnight takes its weekday, because "00:00 tomorrow" is easily read as a day later. */
  function formatTimeAndDay(instant: Instant): string {
    const date = getDate(instant);
    const isMidnight = getClockTime(instant) === '00:00';
    const day = isMidnight ? t('date.onWeekday', { weekday: formatWeekday(date) }) : formatDayPhrase(date);
    return t('time.onDay', { time: formatTime(instant), day });
  }

  /** Names the day only when it differs from `contextDate`. */
  function formatTimeFrom(instant: Instant, contextDate: string): string {
    return getDate(instant) === contextDate ? formatTime(instant) : formatTimeAndDay(instant);
  }

  /** "Today 10:30", or "Thu 10:30" with `isShort`. */
  function formatDayAndTime(instant: Instant, isShort = false): string {
    const date = getDate(instant);
    const day = isShort ? formatWeekday(date, 'short') : formatDayName(date);
    return t('time.withDay', { day, time: formatTime(instant) });
  }

  /** An axis label: "12:00" or "Noon". */
  function formatAxisTime(instant: Instant): string {
    return !locale.uses24HourClock && getClockTime(instant) === '12:00' ? t('time.noon') : formatTime(instant);
  }

  return {
    today,
    getDate,
    getClockTime,
    formatClockTime,
    formatClockRange,
    formatTime,
    formatRange,
    formatWeekday,
    formatDate,
    formatDayName,
    formatDayPhrase,
    formatTimeAndDay,
    formatTimeFrom,
    formatDayAndTime,
    formatAxisTime,
  };
}
