import type { AdviceInput } from './advice/assessDays';
import { WINDOW_QUALITIES } from './advice/bands';
import { buildDay } from './advice/day';
import { findHourAt, rateHour, type RatedHour } from './advice/hours';
import { THRESHOLDS } from './advice/thresholds';
import type { Assessment, Blocker, WindowQuality } from './advice/types';
import { clipInterval, findGaps, hasOverlap, mergeIntervals, toInterval, type Interval } from './interval';
import { HOUR_MS, MINUTE_MS } from './localTime';

export const TIMELINE_HOUR_COUNT = 48;

/** The quality of the best wash that overlaps an hour, or why none does. */
export type HourStatus = WindowQuality | Blocker | 'no_forecast' | 'dark' | 'dusk' | 'unavailable' | 'too_short';

export type TimelineHour = Interval & { weather: RatedHour | null; status: HourStatus };

export type TimelineBand = Interval & { quality: WindowQuality };

export type Timeline = Interval & {
  hours: TimelineHour[];
  days: (Interval & { date: string })[];
  bands: TimelineBand[];
  nights: Interval[];
  rainPeriods: Interval[];
  /** The ranges without forecast hours. */
  gaps: Interval[];
};

type Limits = { bands: TimelineBand[]; daylight: Interval[]; availability: Interval[]; durationMs: number };

function getHourStatus(interval: Interval, weather: RatedHour | null, limits: Limits): HourStatus {
  if (!weather) return 'no_forecast';
  const overlappingBands = limits.bands.filter((band) => hasOverlap(band, interval));
  const quality = WINDOW_QUALITIES.find((candidate) => overlappingBands.some((band) => band.quality === candidate));
  if (quality) return quality;

  const [blocker] = weather.blockers;
  if (blocker === 'rain') return blocker;
  const daylight = limits.daylight.find((entry) => hasOverlap(entry, interval));
  if (!daylight) return 'dark';
  if (blocker) return blocker;
  if (!limits.availability.some((entry) => hasOverlap(entry, interval))) return 'unavailable';
  const latestEndMs = daylight.endMs - THRESHOLDS.window.sunsetMarginMin * MINUTE_MS;
  if (interval.endMs + limits.durationMs > latestEndMs) return 'dusk';
  return interval.startMs < daylight.startMs ? 'dark' : 'too_short';
}

/** Covers 48 hours from the current forecast hour. The bands are those of `assessments`. */
export function buildTimeline({ forecast, place, settings, now }: AdviceInput, assessments: Assessment[]): Timeline {
  const ratedHours = forecast.hours.map((hour) => rateHour(hour, settings.washMode));
  // The provider's hours need not start on the place's whole hours, so the columns follow the provider's.
  const hourOffsetMs = (ratedHours[0]?.startMs ?? 0) % HOUR_MS;
  const startMs = Math.floor((now.getTime() - hourOffsetMs) / HOUR_MS) * HOUR_MS + hourOffsetMs;
  const span = { startMs, endMs: startMs + TIMELINE_HOUR_COUNT * HOUR_MS };

  const days = assessments.map(({ date }) => buildDay(date, place, forecast.days, settings.availability));
  const bands = assessments
    .flatMap((day) => day.bands.map((band) => ({ ...clipInterval(toInterval(band), span), quality: band.quality })))
    .filter((band) => band.startMs < band.endMs);
  const limits = {
    bands,
    daylight: days.flatMap((day) => day.daylight ?? []),
    availability: days.map((day) => day.availability ?? day),
    durationMs: settings.durationMin * MINUTE_MS,
  };

  const hours = Array.from({ length: TIMELINE_HOUR_COUNT }, (_, index) => {
    const interval = { startMs: startMs + index * HOUR_MS, endMs: startMs + (index + 1) * HOUR_MS };
    const weather = findHourAt(ratedHours, interval.startMs) ?? null;
    return { ...interval, weather, status: getHourStatus(interval, weather, limits) };
  });
  return {
    ...span,
    hours,
    days: days.filter((day) => hasOverlap(day, span)).map((day) => ({ ...clipInterval(day, span), date: day.date })),
    bands,
    nights: findGaps(span, limits.daylight),
    rainPeriods: mergeIntervals(hours.filter((hour) => hour.weather?.blockers.includes('rain'))),
    gaps: mergeIntervals(hours.filter((hour) => !hour.weather)),
  };
}
