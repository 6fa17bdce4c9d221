import type { Store } from './createStore';
import { refreshForecastIfDue } from './forecastRefresh';
import { advanceClock, restoreState } from './lifecycle';
import { waitForWrites } from './persistence';

/** Refreshes the stored place's forecast and the notification, without using location. Returns false on a failure. */
export async function runBackgroundRefresh(store: Store): Promise<boolean> {
  const { state } = store;
  await restoreState(store);
  await advanceClock(store);
  const isEnabled = state.settings.notifyEnabled;
  if (isEnabled) await refreshForecastIfDue(store);
  // The system may suspend the process as soon as this resolves.
  await waitForWrites(store);
  return state.failedRecords.length === 0 && (!isEnabled || state.refreshFailure === null);
}
