import { findGaps, mergeIntervals, toTimeRange, type Interval } from '../interval';
import { getQuality, START_STEP_MS, type Candidate } from './candidates';
import type { Band, WindowQuality } from './types';

/** Best first. */
export const WINDOW_QUALITIES: WindowQuality[] = ['good', 'workable', 'rain_follows'];

/** A wash shorter than the start step extends to the next candidate, so that consecutive starts form one band. */
function getCoveredInterval({ startMs, endMs }: Candidate, next: Candidate | undefined): Interval {
  const isNextConsecutive = next?.startMs === startMs + START_STEP_MS;
  return { startMs, endMs: isNextConsecutive ? Math.max(endMs, next.startMs) : endMs };
}

/** Returns the disjoint ranges that `candidates` cover. Where candidates overlap, the best quality applies. */
export function listBands(candidates: Candidate[]): Band[] {
  const intervalsByQuality: Record<WindowQuality, Interval[]> = { good: [], workable: [], rain_follows: [] };
  candidates.forEach((candidate, index) => {
    intervalsByQuality[getQuality(candidate)].push(getCoveredInterval(candidate, candidates[index + 1]));
  });

  const bands: (Interval & { quality: WindowQuality })[] = [];
  for (const quality of WINDOW_QUALITIES) {
    const uncovered = mergeIntervals(intervalsByQuality[quality]).flatMap((interval) => findGaps(interval, bands));
    bands.push(...uncovered.map((interval) => ({ ...interval, quality })));
    bands.sort((first, second) => first.startMs - second.startMs);
  }
  return bands.map((band) => ({ ...toTimeRange(band), quality: band.quality }));
}
