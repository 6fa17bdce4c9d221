import { toTimeRange } from '../interval';
import { toIsoString } from '../localTime';
import { roundUpToStartStep, type Slot } from './candidates';
import type { AdviceContext, DayPlan } from './planDay';
import type { AvailabilityReason, DaylightReason, Reason } from './types';

function explainMissingDaylight({ day }: DayPlan, nowMs: number): DaylightReason {
  if (!day.daylight) return { factor: 'daylight', cause: 'polar_night' };
  if (nowMs <= day.daylight.startMs) return { factor: 'daylight', cause: 'too_short' };
  const cause = nowMs >= day.daylight.endMs ? 'after_sunset' : 'too_late';
  return { factor: 'daylight', cause, sunTime: toIsoString(day.daylight.endMs) };
}

function explainAvailability({ day }: DayPlan, cause: AvailabilityReason['cause']): Reason[] {
  return day.availability ? [{ factor: 'availability', cause, range: toTimeRange(day.availability) }] : [];
}

/** `horizonEnd` is null when `slot` lacks an hour in the middle of the forecast or before it. */
function explainMissingForecast(slot: Slot, { forecast }: AdviceContext): Reason {
  const isPastHorizon = slot.endMs > forecast.horizonEndMs;
  return { factor: 'no_forecast', horizonEnd: isPastHorizon ? toIsoString(forecast.horizonEndMs) : null };
}

function explainNoWindow(plan: DayPlan, context: AdviceContext): Reason[] {
  const { slots, day } = plan;
  if (slots.length === 0) return [explainMissingDaylight(plan, context.nowMs)];

  const unknownSlot = slots.find((slot) => slot.isAvailable && !slot.isBlocked);
  if (unknownSlot) return [explainMissingForecast(unknownSlot, context)];

  const hasAvailableSlot = slots.some((slot) => slot.isAvailable);
  const fitsAtAnotherTime = slots.some((slot) => slot.isCovered && !slot.isBlocked);
  if (hasAvailableSlot && !fitsAtAnotherTime) return [];
  const hasEnded = day.availability !== null && context.nowMs >= day.availability.endMs;
  return explainAvailability(plan, hasEnded ? 'ended' : 'no_fit');
}

function explainNoCurrentWindow(plan: DayPlan, context: AdviceContext): Reason[] {
  const { day, slots } = plan;
  const nextStartMs = roundUpToStartStep(context.nowMs);
  const [firstSlot] = slots;
  const reasons: Reason[] = [];
  if (day.daylight && context.nowMs < day.daylight.startMs) {
    reasons.push({ factor: 'daylight', cause: 'before_sunrise', sunTime: toIsoString(day.daylight.startMs) });
  }
  if (firstSlot && !firstSlot.isAvailable) reasons.push(...explainAvailability(plan, 'not_started'));
  else if (firstSlot?.startMs === nextStartMs && !firstSlot.isCovered) {
    reasons.push(explainMissingForecast(firstSlot, context));
  }
  return reasons;
}

/** The reasons other than weather for which a day has no window, or today has none at present. */
export function listTimeReasons(plan: DayPlan, context: AdviceContext): Reason[] {
  if (!plan.selected) return explainNoWindow(plan, context);
  // With a `rain_likely` outlook, the cause of the delay does not affect the verdict.
  const isDelayed = plan.isToday && !plan.current && plan.selected.rating !== 'rain_likely';
  return isDelayed ? explainNoCurrentWindow(plan, context) : [];
}
