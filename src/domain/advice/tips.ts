import { HOUR_MS, toIsoString } from '../localTime';
import type { Candidate } from './candidates';
import { getOverlappingHours, sumPrecipitationMm, type RatedHour } from './hours';
import type { AdviceContext } from './planDay';
import { THRESHOLDS } from './thresholds';
import type { Outlook, Tip } from './types';

const LIMITS = THRESHOLDS.tips;

function findFrostTip({ endMs }: Candidate, hours: RatedHour[]): Tip | null {
  const laterHours = getOverlappingHours(hours, { startMs: endMs, endMs: endMs + LIMITS.frostWithinHours * HOUR_MS });
  const frostHour = laterHours.find((hour) => hour.values.tempC <= LIMITS.frostTempC);
  return frostHour ? { kind: 'freezing_after_wash', time: toIsoString(Math.max(frostHour.startMs, endMs)) } : null;
}

function findWetRoadsTip({ startMs }: Candidate, hours: RatedHour[]): Tip | null {
  const dryingMs = LIMITS.wetRoadsHours * HOUR_MS;
  const earlierHours = getOverlappingHours(hours, { startMs: startMs - dryingMs, endMs: startMs });
  if (sumPrecipitationMm(earlierHours) < LIMITS.wetRoadsMm) return null;
  const rainEndMs = Math.max(...earlierHours.filter((hour) => hour.values.precipMm > 0).map((hour) => hour.endMs));
  return { kind: 'wet_roads', time: toIsoString(rainEndMs + dryingMs) };
}

function findHeatTip({ hours, penalties }: Candidate): Tip | null {
  const sunnyHours = hours.filter((hour) => hour.values.cloudPct < THRESHOLDS.heat.cloudBelowPct);
  const tempC = Math.max(...sunnyHours.map((hour) => hour.values.tempC));
  return tempC >= LIMITS.moderateHeatTempC && !penalties.includes('heat') ? { kind: 'moderate_heat', tempC } : null;
}

function findGustTip({ hours }: Candidate): Tip | null {
  const gustKph = Math.max(...hours.map((hour) => hour.peakWindKph));
  return gustKph >= LIMITS.moderateGustKph ? { kind: 'moderate_gust', gustKph } : null;
}

function findTraceRainTip({ rating, totalMm }: Outlook): Tip | null {
  return rating === 'rain_likely' && totalMm < THRESHOLDS.outlook.dryBelowMm ? { kind: 'trace_rain' } : null;
}

/** `advisedWindow` is undefined when rain would undo every wash; tips on how to wash would contradict that verdict. */
export function listTips(advisedWindow: Candidate | undefined, outlook: Outlook, context: AdviceContext): Tip[] {
  const { hours } = context.forecast;
  const tips = [findTraceRainTip(outlook)];
  if (advisedWindow) {
    tips.push(findWetRoadsTip(advisedWindow, hours), findFrostTip(advisedWindow, hours));
    if (context.settings.washMode === 'home') tips.push(findHeatTip(advisedWindow), findGustTip(advisedWindow));
  }
  return tips.filter((tip) => tip !== null);
}
