import { clipInterval, mergeIntervals, toTimeRange, type Interval } from '../interval';
import { toIsoString } from '../localTime';
import { getRemainingDaylight } from './day';
import { getMaximum, getOverlappingHours, isPeakSnow, type RatedHour } from './hours';
import type { AdviceContext, DayPlan } from './planDay';
import { THRESHOLDS } from './thresholds';
import type { Period, WeatherFactor, WeatherReason } from './types';

const WEATHER_FACTORS: WeatherFactor[] = ['rain', 'freezing', 'wind', 'heat', 'cold'];

/** A freezing hour is not reported as cold as well. */
export function hasFactor(hour: RatedHour, factor: WeatherFactor): boolean {
  if (factor === 'heat') return hour.penalties.includes(factor);
  if (factor === 'cold') return hour.penalties.includes(factor) && !hour.blockers.includes('freezing');
  return hour.blockers.includes(factor);
}

function listPeriods(hours: RatedHour[], bounds: Interval): Period[] {
  return mergeIntervals(hours).map((run) => ({
    ...toTimeRange(clipInterval(run, bounds)),
    isFromStart: run.startMs <= bounds.startMs,
    isUntilEnd: run.endMs >= bounds.endMs,
  }));
}

/** The first start after the heat begins at which a whole wash fits without it and without rain following. */
function findCoolerTime({ candidates }: DayPlan, hotHours: RatedHour[]): string | null {
  const heatStartMs = Math.min(...hotHours.map((hour) => hour.startMs));
  const coolerCandidate = candidates.find(
    ({ startMs, penalties, rating }) =>
      startMs > heatStartMs && !penalties.includes('heat') && rating !== 'rain_likely',
  );
  return coolerCandidate ? toIsoString(coolerCandidate.startMs) : null;
}

/** The warmest start among the slots that are dry, forecast and inside the user's free hours. */
function findMildestHour({ slots }: DayPlan) {
  let mildest: { startMs: number; hour: RatedHour } | undefined;
  for (const { startMs, hours, isAvailable, isCovered } of slots) {
    const [hour] = hours;
    if (!hour || !isAvailable || !isCovered || hours.some((slotHour) => hasFactor(slotHour, 'rain'))) continue;
    if (!mildest || hour.values.tempC > mildest.hour.values.tempC) mildest = { startMs, hour };
  }
  if (!mildest) return null;
  const { startMs, hour } = mildest;
  return { time: toIsoString(startMs), tempC: hour.values.tempC, isFreezing: hasFactor(hour, 'freezing') };
}

function buildReason(factor: WeatherFactor, hours: RatedHour[], periods: Period[], plan: DayPlan): WeatherReason {
  const temperaturesC = hours.map((hour) => hour.values.tempC);
  switch (factor) {
    case 'rain': {
      const peakChancePct = getMaximum(hours.map((hour) => hour.chancePct));
      const peakMm = Math.max(...hours.map((hour) => hour.values.precipMm));
      return { factor, periods, isSnow: isPeakSnow(hours), peakChancePct, peakMm };
    }
    case 'wind': {
      const peakKph = Math.max(...hours.map((hour) => hour.peakWindKph));
      return { factor, periods, peakKph, isGust: hours.some((hour) => hour.values.gustKph === peakKph) };
    }
    case 'heat': {
      const peakTempC = Math.max(...temperaturesC);
      const isExtreme = peakTempC >= THRESHOLDS.heat.extremeTempC;
      return { factor, periods, peakTempC, isExtreme, coolerTime: findCoolerTime(plan, hours) };
    }
    case 'cold':
    case 'freezing':
      return { factor, periods, lowestTempC: Math.min(...temperaturesC), mildestHour: findMildestHour(plan) };
  }
}

/** One reason for each blocker and penalty that touches the day's remaining daylight; blockers come first. */
export function listWeatherReasons(plan: DayPlan, { forecast, nowMs }: AdviceContext): WeatherReason[] {
  const remainingDaylight = getRemainingDaylight(plan.day, nowMs);
  if (!remainingDaylight) return [];
  const daylightHours = getOverlappingHours(forecast.hours, remainingDaylight);
  return WEATHER_FACTORS.flatMap((factor) => {
    const hours = daylightHours.filter((hour) => hasFactor(hour, factor));
    return hours.length === 0 ? [] : [buildReason(factor, hours, listPeriods(hours, remainingDaylight), plan)];
  });
}
