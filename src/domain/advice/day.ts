import type { SunTimes } from '../forecast';
import type { Interval } from '../interval';
import { addDays, getInstantMs, getStartOfDateMs, getWeekdayIndex } from '../localTime';
import type { Place } from '../place';
import type { Availability } from '../settings';
import { calculateSunTimes } from '../sunTimes';
import { THRESHOLDS } from './thresholds';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** The time limits of one date at the place. */
export type Day = Interval & {
  date: string;
  morningEndMs: number;
  /** Sunrise to sunset; null in the polar night. */
  daylight: Interval | null;
  /** The user's free hours; null for any time. */
  availability: Interval | null;
};

function getAvailabilityInterval(date: string, timeZone: string, availability: Availability): Interval {
  const isWeekend = [SATURDAY_INDEX, SUNDAY_INDEX].includes(getWeekdayIndex(date));
  const { start, end } = isWeekend ? availability.weekend : availability.weekday;
  return { startMs: getInstantMs(date, start, timeZone), endMs: getInstantMs(date, end, timeZone) };
}

/** Calculates the sun times of a `date` that `sunTimes` lacks. */
export function buildDay(date: string, place: Place, sunTimes: SunTimes[], availability: Availability | null): Day {
  const { sunrise, sunset } = sunTimes.find((entry) => entry.date === date) ?? calculateSunTimes(date, place);
  return {
    date,
    startMs: getStartOfDateMs(date, place.tz),
    endMs: getStartOfDateMs(addDays(date, 1), place.tz),
    morningEndMs: getInstantMs(date, THRESHOLDS.window.morningEnd, place.tz),
    daylight: sunrise && sunset ? { startMs: Date.parse(sunrise), endMs: Date.parse(sunset) } : null,
    availability: availability && getAvailabilityInterval(date, place.tz, availability),
  };
}

export function getRemainingDaylight({ daylight }: Day, nowMs: number): Interval | null {
  if (!daylight || nowMs >= daylight.endMs) return null;
  return { startMs: Math.max(nowMs, daylight.startMs), endMs: daylight.endMs };
}
