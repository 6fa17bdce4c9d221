import type { Store } from './createStore';
import { refreshForecastIfDue } from './forecastRefresh';
import { advanceClock } from './lifecycle';
import { loadRecords, retryFailedRecords } from './persistence';

/** Refreshes the stored place's forecast and the notification, without using location. Returns false on a failure. */
export async function runBackgroundRefresh(store: Store): Promise<boolean> {
  await loadRecords(store);
  await retryFailedRecords(store);
  await advanceClock(store);
  if (!store.state.settings.notifyEnabled) return true;
  await refreshForecastIfDue(store);
  return store.state.refreshFailure === null;
}
