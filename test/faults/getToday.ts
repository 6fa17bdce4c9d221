import type { Assessment } from '../../src/domain/advice/types';
import type { Store } from '../../src/state/createStore';

export function getToday({ state }: Store): Assessment {
  const today = state.advice?.assessments[0];
  if (!today) throw new Error(`state.advice is null; refreshFailure is ${state.refreshFailure}`);
  return today;
}
