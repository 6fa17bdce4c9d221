import type { HourPoint } from '../forecast';
import type { Interval } from '../interval';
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

/** Returns the largest value that is not null, or null if there is none. */
export function getMaximum(values: readonly (number | null)[]): number | null {
  let maximum: number | null = null;
  for (const value of values) {
    if (value !== null && (maximum === null || value > maximum)) maximum = value;
  }
  return maximum;
}

/** Rounds to 0.01 mm, so that floating-point error cannot move the sum across a threshold. */
export function sumPrecipitationMm(hours: readonly RatedHour[]): number {
  let totalMm = 0;
  for (const hour of hours) totalMm += hour.values.precipMm;
  return Math.round(totalMm * 100) / 100;
}

function hasHeatPenalty({ tempC, cloudPct, uv }: HourPoint): boolean {
  const { heat } = THRESHOLDS;
  const hasStrongSun = cloudPct < heat.cloudBelowPct && (uv === null || uv >= heat.uv);
  return tempC >= heat.extremeTempC || (tempC >= heat.tempC && hasStrongSun);
}

export function rateHour(values: HourPoint, washMode: WashMode): RatedHour {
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
