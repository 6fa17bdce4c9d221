import type { Forecast, HourPoint } from '../forecast';
import { mergeIntervals, type Interval } from '../interval';
import { HOUR_MS } from '../localTime';
import type { WashMode } from '../settings';
import { THRESHOLDS } from './thresholds';
import type { Blocker, Penalty } from './types';

/** A forecast hour with the rules of one wash mode applied. */
export type RatedHour = Interval & {
  values: HourPoint;
  /** The larger of the rain and snow chances. */
  chancePct: number | null;
  isSnow: boolean;
  /** The gust, or the mean wind when no gust is given. */
  peakWindKph: number;
  blockers: Blocker[];
  penalties: Penalty[];
};

export type RatedForecast = {
  hours: RatedHour[];
  /** The runs of `hours` without a gap. */
  coverage: Interval[];
  horizonEndMs: number;
};

/** Returns the largest value that is not null, or null if there is none. */
export function getMaximum(values: readonly (number | null)[]): number | null {
  const givenValues = values.filter((value) => value !== null);
  return givenValues.length > 0 ? Math.max(...givenValues) : null;
}

/** Rounds to 0.01 mm, so that floating-point error cannot move the sum across a threshold. */
export function sumPrecipitationMm(hours: readonly RatedHour[]): number {
  const totalMm = hours.reduce((sumMm, hour) => sumMm + hour.values.precipMm, 0);
  return Math.round(totalMm * 100) / 100;
}

function hasHeatPenalty({ tempC, cloudPct, uv }: HourPoint): boolean {
  const { heat } = THRESHOLDS;
  const hasStrongSun = cloudPct < heat.cloudBelowPct && (uv === null || uv >= heat.uv);
  return tempC >= heat.extremeTempC || (tempC >= heat.tempC && hasStrongSun);
}

function rateHour(values: HourPoint, washMode: WashMode): RatedHour {
  const startMs = Date.parse(values.time);
  const chancePct = getMaximum([values.rainChancePct, values.snowChancePct]);
  const isSnow = (values.snowChancePct ?? 0) > (values.rainChancePct ?? 0);
  const peakWindKph = values.gustKph ?? values.windKph;
  const hasRainChance = chancePct !== null && chancePct >= THRESHOLDS.rain.chancePct;

  const blockers: Blocker[] = [];
  const penalties: Penalty[] = [];
  if (hasRainChance || values.precipMm >= THRESHOLDS.rain.precipMm) blockers.push('rain');
  if (values.tempC < THRESHOLDS.freezingBelowC[washMode]) blockers.push('freezing');
  if (washMode === 'home') {
    if (peakWindKph >= THRESHOLDS.windGustKph) blockers.push('wind');
    if (hasHeatPenalty(values)) penalties.push('heat');
    if (values.tempC < THRESHOLDS.coldBelowC) penalties.push('cold');
  }
  return { startMs, endMs: startMs + HOUR_MS, values, chancePct, isSnow, peakWindKph, blockers, penalties };
}

export function rateForecast(forecast: Forecast, washMode: WashMode): RatedForecast {
  const hours = forecast.hours.map((hour) => rateHour(hour, washMode));
  return { hours, coverage: mergeIntervals(hours), horizonEndMs: Date.parse(forecast.horizonEnd) };
}

export function coversInterval({ coverage }: RatedForecast, { startMs, endMs }: Interval): boolean {
  return coverage.some((run) => run.startMs <= startMs && endMs <= run.endMs);
}

/** Returns the index of the first hour that starts at or after `instantMs`, by binary search. */
function findStartIndex(sortedHours: readonly RatedHour[], instantMs: number): number {
  let lowIndex = 0;
  let highIndex = sortedHours.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const hour = sortedHours[middleIndex];
    if (hour && hour.startMs < instantMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getOverlappingHours(sortedHours: readonly RatedHour[], { startMs, endMs }: Interval): RatedHour[] {
  return sortedHours.slice(findStartIndex(sortedHours, startMs - HOUR_MS + 1), findStartIndex(sortedHours, endMs));
}

export function findHourAt(sortedHours: readonly RatedHour[], instantMs: number): RatedHour | undefined {
  return getOverlappingHours(sortedHours, { startMs: instantMs, endMs: instantMs + 1 })[0];
}

/** True when snow gives the largest chance in `hours`. */
export function isPeakSnow(hours: readonly RatedHour[]): boolean {
  const peakChancePct = getMaximum(hours.map((hour) => hour.chancePct));
  return hours.find((hour) => hour.chancePct === peakChancePct)?.isSnow ?? false;
}
