import type { AdviceSettings } from '../settings';
import { listCandidates, listSlots, roundUpToStartStep, START_STEP_MS, type Candidate, type Slot } from './candidates';
import type { Day } from './day';
import { findHourAt, type RatedForecast } from './hours';
import type { OutlookRating } from './types';

export type AdviceContext = { forecast: RatedForecast; settings: AdviceSettings; nowMs: number };

/** One day's candidate windows and the choice among them. */
export type DayPlan = {
  day: Day;
  isToday: boolean;
  slots: Slot[];
  candidates: Candidate[];
  selected: Candidate | undefined;
  /** Today's candidate at the next quarter hour, unless the present hour has a blocker. */
  current: Candidate | undefined;
};

const RATING_RANK: Record<OutlookRating, number> = { dry: 0, uncertain: 1, rain_likely: 2 };

/** A morning shower is waited out, but a wash that must wait for afternoon rain is not selected. */
function selectBest(candidates: Candidate[], day: Day): Candidate | undefined {
  const rainFreeCandidates = candidates.filter((candidate) => candidate.rating !== 'rain_likely');
  const [firstRainFree] = rainFreeCandidates;
  const canAvoidRain = firstRainFree && (firstRainFree === candidates[0] || firstRainFree.startMs < day.morningEndMs);
  const eligibleCandidates = canAvoidRain ? rainFreeCandidates : candidates;
  const lowestPenaltyCount = Math.min(...eligibleCandidates.map((candidate) => candidate.penalties.length));
  return eligibleCandidates.find((candidate) => candidate.penalties.length === lowestPenaltyCount);
}

function findCurrent([earliest]: Candidate[], { forecast, nowMs }: AdviceContext): Candidate | undefined {
  const isBlockedNow = (findHourAt(forecast.hours, nowMs)?.blockers.length ?? 0) > 0;
  return !isBlockedNow && earliest?.startMs === roundUpToStartStep(nowMs) ? earliest : undefined;
}

export function planDay(day: Day, isToday: boolean, context: AdviceContext): DayPlan {
  const { forecast, settings, nowMs } = context;
  const slots = listSlots(day, forecast, settings.durationMin, nowMs);
  const candidates = listCandidates(slots, forecast);
  const selected = isToday && settings.strategy === 'soonest' ? candidates[0] : selectBest(candidates, day);
  const current = isToday ? findCurrent(candidates, context) : undefined;
  return { day, isToday, slots, candidates, selected, current };
}

/** Returns the last start of the unbroken run of candidates, from `selected` on, that are no worse than `selected`. */
export function findLatestStartMs(candidates: Candidate[], selected: Candidate): number {
  let latestStartMs = selected.startMs;
  for (const candidate of candidates.slice(candidates.indexOf(selected) + 1)) {
    const isNoWorse =
      candidate.penalties.length <= selected.penalties.length &&
      RATING_RANK[candidate.rating] <= RATING_RANK[selected.rating];
    if (!isNoWorse || candidate.startMs !== latestStartMs + START_STEP_MS) break;
    latestStartMs = candidate.startMs;
  }
  return latestStartMs;
}
