import type { HourPoint } from '../../domain/forecast';
import { DAY_MS, HOUR_MS, toIsoString } from '../../domain/localTime';

type HourValues = Omit<HourPoint, 'time' | 'isDay'>;
export type ProviderHour = HourValues & { timeMs: number };

/** Inclusive bounds, beyond the extremes on record. */
const PLAUSIBLE_RANGES: [field: keyof HourValues, minimum: number, maximum: number][] = [
  ['tempC', -100, 70],
  ['windKph', 0, 500],
  ['gustKph', 0, 500],
  ['rainChancePct', 0, 100],
  ['snowChancePct', 0, 100],
  ['precipMm', 0, 500],
  ['uv', 0, 50],
  ['cloudPct', 0, 100],
];
const EARLIEST_INSTANT_MS = Date.UTC(2000, 0);
const LATEST_INSTANT_MS = Date.UTC(2200, 0);
/** Bounds the dates for which sun times are calculated. WeatherAPI's longest forecast has 14 days. */
const MAX_SPAN_MS = 360 * DAY_MS;

export function isPlausibleInstant(instantMs: number): boolean {
  return instantMs >= EARLIEST_INSTANT_MS && instantMs < LATEST_INSTANT_MS;
}

function isPlausibleHour(hour: ProviderHour): boolean {
  const hasPlausibleValues = PLAUSIBLE_RANGES.every(([field, minimum, maximum]) => {
    const value = hour[field];
    return value === null || (value >= minimum && value <= maximum);
  });
  return hasPlausibleValues && isPlausibleInstant(hour.timeMs);
}

/**
 * Sorts by time and keeps the first of duplicates. An implausible hour is removed, not clamped: the advice rules allow
 * neither a window nor a dry outlook across a gap. Throws if no hour remains or the span exceeds `MAX_SPAN_MS`.
 */
export function normalizeHours<Hour extends ProviderHour>(providerHours: Hour[]) {
  // Duplicates are removed before sorting, so the result does not depend on the engine's sort being stable.
  const hoursByTime = new Map<number, Hour>();
  for (const hour of providerHours.filter(isPlausibleHour)) {
    if (!hoursByTime.has(hour.timeMs)) hoursByTime.set(hour.timeMs, hour);
  }
  const sortedHours = [...hoursByTime.values()].sort((left, right) => left.timeMs - right.timeMs);

  const firstHour = sortedHours[0];
  const lastHour = sortedHours.at(-1);
  if (!firstHour || !lastHour) throw new RangeError(`None of the ${providerHours.length} hours is plausible`);
  const spanMs = lastHour.timeMs - firstHour.timeMs;
  if (spanMs > MAX_SPAN_MS) throw new RangeError(`The hours span ${spanMs} ms; the maximum is ${MAX_SPAN_MS} ms`);

  return {
    hours: sortedHours.map(({ timeMs, ...values }) => ({ time: toIsoString(timeMs), ...values })),
    firstHourMs: firstHour.timeMs,
    lastHourMs: lastHour.timeMs,
    horizonEnd: toIsoString(lastHour.timeMs + HOUR_MS),
  };
}
