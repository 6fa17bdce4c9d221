import { containsInstant, toInterval } from '../interval';
import { findHourAt, type RatedHour } from './hours';
import { buildOutlook } from './outlook';
import type { AdviceContext, DayPlan } from './planDay';
import { listTimeReasons } from './timeReasons';
import type { Outlook, Reason, VerdictRule, WeatherReason } from './types';
import { hasFactor, listWeatherReasons } from './weatherReasons';

/** The hours whose weather decides the verdict: those of the wash that it is about, or of every impossible one. */
function listDecisiveHours(plan: DayPlan, { forecast, nowMs }: AdviceContext): RatedHour[] {
  if (!plan.selected) return plan.slots.filter((slot) => slot.isAvailable).flatMap((slot) => slot.hours);
  if (!plan.isToday) return plan.selected.hours;
  if (plan.current) return plan.current.hours;
  const presentHour = findHourAt(forecast.hours, nowMs);
  return [...(presentHour ? [presentHour] : []), ...(plan.slots[0]?.hours ?? [])];
}

/** Blockers first; among blockers, and among penalties, the factor that affects the most hours. */
function rankByImpact(reasons: WeatherReason[], hours: RatedHour[]): WeatherReason[] {
  return reasons
    .map((reason) => ({
      reason,
      isPenalty: reason.factor === 'heat' || reason.factor === 'cold',
      hourCount: hours.filter((hour) => hasFactor(hour, reason.factor)).length,
    }))
    .filter(({ hourCount }) => hourCount > 0)
    .sort((first, second) => Number(first.isPenalty) - Number(second.isPenalty) || second.hourCount - first.hourCount)
    .map(({ reason }) => reason);
}

/** Rain that starts in a listed rain period is explained by that reason, and is not listed twice. */
function explainOutlook(outlook: Outlook | null, weatherReasons: WeatherReason[]): Reason[] {
  if (!outlook?.cause) return [];
  const rainStartMs = outlook.rainStart ? Date.parse(outlook.rainStart) : null;
  const rainReason = weatherReasons.find(
    ({ factor, periods }) =>
      factor === 'rain' &&
      rainStartMs !== null &&
      periods.some((period) => containsInstant(toInterval(period), rainStartMs)),
  );
  return [rainReason ?? { factor: 'outlook', cause: outlook.cause, outlook }];
}

/** Lists each reason once. The one that decides `rule` is first, followed by the others that affect the wash. */
export function listReasons(plan: DayPlan, rule: VerdictRule, outlook: Outlook | null, context: AdviceContext) {
  const timeReasons = listTimeReasons(plan, context);
  const weatherReasons = listWeatherReasons(plan, context);
  const decisiveReasons = rankByImpact(weatherReasons, listDecisiveHours(plan, context));
  const outlookReasons = explainOutlook(outlook, weatherReasons);

  let leadingReasons: Reason[] = [];
  if (rule === 'rain_follows' || rule === 'better_day') leadingReasons = outlookReasons;
  if (rule === 'rain_follows_current' && plan.current) {
    leadingReasons = explainOutlook(buildOutlook(context.forecast, plan.current.endMs), weatherReasons);
  }
  return [...new Set([...leadingReasons, ...timeReasons, ...decisiveReasons, ...outlookReasons, ...weatherReasons])];
}
