import type { DayPlan } from './planDay';
import type { Conflict, Verdict, VerdictRule } from './types';

type Decision = { rule: VerdictRule; verdict: Verdict; conflict: Conflict | null };

/** The verdict table; the first match decides. Today's verdict is about the present. */
export function decideVerdict({ isToday, selected, current }: DayPlan, laterPlans: DayPlan[]): Decision {
  if (!selected) {
    return { rule: 'no_window', verdict: 'not_today', conflict: null };
  }
  if (selected.rating === 'rain_likely') {
    return { rule: 'rain_follows', verdict: 'not_today', conflict: 'fine_now_rain_later' };
  }
  if (isToday && !current) {
    const conflict = selected.rating === 'dry' ? 'poor_now_dry_later' : null;
    return { rule: 'no_current_window', verdict: 'wait', conflict };
  }
  if (current?.rating === 'rain_likely') {
    return { rule: 'rain_follows_current', verdict: 'wait', conflict: 'fine_now_rain_later' };
  }
  if (selected.rating === 'uncertain' && laterPlans.some((plan) => plan.selected?.rating === 'dry')) {
    return { rule: 'better_day', verdict: 'wait', conflict: null };
  }
  if (selected.rating === 'uncertain' || (current ?? selected).penalties.length > 0) {
    return { rule: 'imperfect', verdict: 'workable', conflict: null };
  }
  return { rule: 'ideal', verdict: 'good', conflict: null };
}
