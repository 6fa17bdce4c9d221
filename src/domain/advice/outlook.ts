import { clipInterval, toTimeRange, type Interval } from '../interval';
import { HOUR_MS, toIsoString } from '../localTime';
import {
  coversInterval,
  getMaximum,
  getOverlappingHours,
  isPeakSnow,
  sumPrecipitationMm,
  type RatedForecast,
  type RatedHour,
} from './hours';
import { THRESHOLDS } from './thresholds';
import type { Outlook, OutlookCause, OutlookRating } from './types';

const LIMITS = THRESHOLDS.outlook;

function measureOutlook(forecast: RatedForecast, windowEndMs: number) {
  const span = { startMs: windowEndMs, endMs: windowEndMs + LIMITS.spanHours * HOUR_MS };
  const hours = getOverlappingHours(forecast.hours, span);
  const chances = hours.map((hour) => hour.chancePct);
  return {
    span,
    hours,
    peakChancePct: getMaximum(chances),
    totalMm: sumPrecipitationMm(hours),
    truncated: forecast.horizonEndMs < span.endMs,
    isCovered: coversInterval(forecast, span),
    isChanceMissing: chances.includes(null),
  };
}

function findCause(outlook: ReturnType<typeof measureOutlook>): OutlookCause | null {
  const { peakChancePct, totalMm } = outlook;
  const reachesLimit = (chancePct: number, precipMm: number) =>
    (peakChancePct !== null && peakChancePct >= chancePct) || totalMm >= precipMm;

  if (reachesLimit(LIMITS.rainLikelyChancePct, LIMITS.rainLikelyMm)) return 'rain_likely';
  if (reachesLimit(LIMITS.dryBelowChancePct, LIMITS.dryBelowMm)) return 'rain_possible';
  if (outlook.truncated) return 'truncated';
  if (!outlook.isCovered) return 'gap';
  return outlook.isChanceMissing ? 'chance_missing' : null;
}

function getRating(cause: OutlookCause | null): OutlookRating {
  if (cause === null) return 'dry';
  return cause === 'rain_likely' ? 'rain_likely' : 'uncertain';
}

/** The first hour that is wet enough to block a wash or, without one, the first with any sign of rain. */
function findRainStart(hours: readonly RatedHour[], span: Interval): string | null {
  const firstWetHour =
    hours.find((hour) => hour.blockers.includes('rain')) ??
    hours.find((hour) => hour.values.precipMm > 0 || (hour.chancePct ?? 0) >= LIMITS.dryBelowChancePct);
  return firstWetHour ? toIsoString(clipInterval(firstWetHour, span).startMs) : null;
}

/** The rating alone, which is all that the comparison of candidate windows needs. */
export function rateOutlook(forecast: RatedForecast, windowEndMs: number): OutlookRating {
  return getRating(findCause(measureOutlook(forecast, windowEndMs)));
}

export function buildOutlook(forecast: RatedForecast, windowEndMs: number): Outlook {
  const measurement = measureOutlook(forecast, windowEndMs);
  const { span, hours, peakChancePct, totalMm, truncated } = measurement;
  const cause = findCause(measurement);
  const hasRain = cause === 'rain_likely' || cause === 'rain_possible';
  return {
    rating: getRating(cause),
    cause,
    peakChancePct,
    totalMm,
    spanEnd: toIsoString(Math.min(span.endMs, forecast.horizonEndMs)),
    truncated,
    rainStart: hasRain ? findRainStart(hours, span) : null,
    isSnow: hasRain && isPeakSnow(hours),
    hours: hours.map((hour) => ({
      ...toTimeRange(clipInterval(hour, span)),
      chancePct: hour.chancePct,
      precipMm: hour.values.precipMm,
    })),
  };
}
