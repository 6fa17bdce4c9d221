import { assessDays, type AdviceInput } from '../domain/advice/assessDays';
import { isExpired } from '../domain/forecastAge';
import { getAdviceSettings } from '../domain/settings';
import { getActivePlace, type Advice, type AppState } from './appState';

function isSameInput(first: AdviceInput, second: AdviceInput): boolean {
  return (
    first.forecast === second.forecast &&
    first.place === second.place &&
    first.now.getTime() === second.now.getTime() &&
    JSON.stringify(first.settings) === JSON.stringify(second.settings)
  );
}

/** Returns the one assessment that all screens and the notification share; `state.advice` if its input is unchanged. */
export function deriveAdvice(state: AppState): Advice | null {
  const place = getActivePlace(state);
  const { forecast } = state.forecastCache;
  if (!place || forecast?.placeId !== place.id || isExpired(forecast, state.nowMs)) return null;

  const input = { forecast, place, settings: getAdviceSettings(state.settings), now: new Date(state.nowMs) };
  if (state.advice && isSameInput(state.advice, input)) return state.advice;
  return { ...input, assessments: assessDays(input) };
}
