// Queries on the result of assessDays.
import type { TimeRange } from '../interval';
import { toIsoString } from '../localTime';
import type { Assessment, WindowAssessment } from './types';

export function findRecommendedDay(assessments: readonly Assessment[]): WindowAssessment | undefined {
  return assessments.find((day): day is WindowAssessment => day.recommended && day.window !== null);
}

/** True when the day has no window only because forecast hours are missing. */
export function isForecastMissing(day: Assessment): boolean {
  return day.rule === 'no_window' && day.reasons[0]?.factor === 'no_forecast';
}

/** The range from the window's start to the end of a wash that begins at `latestStart`. */
export function getUsableRange({ window, latestStart }: WindowAssessment): TimeRange {
  const durationMs = Date.parse(window.end) - Date.parse(window.start);
  return { start: window.start, end: toIsoString(Date.parse(latestStart) + durationMs) };
}
