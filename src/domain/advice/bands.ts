import { findGaps, mergeIntervals, toTimeRange } from '../interval';
import { getQuality, type Candidate } from './candidates';
import type { Band, WindowQuality } from './types';

/** Best first. */
export const WINDOW_QUALITIES: WindowQuality[] = ['good', 'workable', 'rain_follows'];

/** Returns the disjoint ranges that `candidates` cover. Where candidates overlap, the best quality applies. */
export function listBands(candidates: Candidate[]): Band[] {
  const mergeCandidates = (qualities: WindowQuality[]) =>
    mergeIntervals(candidates.filter((candidate) => qualities.includes(getQuality(candidate))));

  return WINDOW_QUALITIES.flatMap((quality, index) => {
    const betterIntervals = mergeCandidates(WINDOW_QUALITIES.slice(0, index));
    return mergeCandidates([quality])
      .flatMap((interval) => findGaps(interval, betterIntervals))
      .map((interval) => ({ ...toTimeRange(interval), quality }));
  });
}
