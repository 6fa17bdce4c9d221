import { HOUR_MS } from '../localTime';
import { THRESHOLDS } from './thresholds';
import type { Assessment, WindowAssessment } from './types';

/** Sorts after every real chance. */
const MISSING_CHANCE_PCT = 101;

function isRecommendable(assessment: Assessment): assessment is WindowAssessment {
  if (!assessment.window || assessment.verdict === 'not_today') return false;
  const spanMs = Date.parse(assessment.outlook.spanEnd) - Date.parse(assessment.window.end);
  return spanMs >= THRESHOLDS.outlook.recommendationSpanHours * HOUR_MS;
}

function getRank({ conditions, outlook }: WindowAssessment): number {
  if (conditions.quality === 'good') return 0;
  return outlook.rating === 'dry' ? 1 : 2;
}

function compareDays(first: WindowAssessment, second: WindowAssessment): number {
  return (
    getRank(first) - getRank(second) ||
    (first.outlook.peakChancePct ?? MISSING_CHANCE_PCT) - (second.outlook.peakChancePct ?? MISSING_CHANCE_PCT) ||
    first.outlook.totalMm - second.outlook.totalMm ||
    Date.parse(first.date) - Date.parse(second.date)
  );
}

export function selectRecommendedDate(assessments: Assessment[]): string | undefined {
  return assessments.filter(isRecommendable).sort(compareDays)[0]?.date;
}
