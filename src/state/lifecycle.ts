import { startAds } from './ads';
import { getCurrentMinuteMs, updateState, type Store } from './createStore';
import { deleteExpiredForecast, refreshForecastIfDue } from './forecastRefresh';
import { syncNotification } from './notificationSync';
import { loadRecords, retryFailedRecords } from './persistence';
import { updateDeviceLocation } from './placeSelection';
import { checkOwnership, expirePurchaseStatus, handlePurchaseEvent } from './purchases';

/** Moves the state to the present minute. The advice is recalculated before the returned promise is awaited. */
export async function advanceClock(store: Store): Promise<void> {
  updateState(store, { nowMs: getCurrentMinuteMs(store.services.clock) });
  expirePurchaseStatus(store);
  await Promise.all([deleteExpiredForecast(store), syncNotification(store)]);
}

/** Reads the stored records and the phone's locale, and retries the storage operations that failed. */
export async function restoreState(store: Store): Promise<void> {
  await loadRecords(store);
  if (store.state.failedRecords.length > 0) await retryFailedRecords(store);
  updateState(store, { locale: store.services.locale.getPreferences() });
}

/** Runs at launch and on each return to the foreground. The forecast, location and store do not wait for each other. */
export async function resumeApp(store: Store): Promise<void> {
  await restoreState(store);
  await Promise.all([
    advanceClock(store),
    refreshForecastIfDue(store),
    updateDeviceLocation(store),
    checkOwnership(store).then(() => startAds(store)),
  ]);
}

/** Returns the function that unsubscribes. */
export function subscribeToServices(store: Store): () => void {
  const { purchases, notifications } = store.services;
  const removeListeners = [
    purchases.addListener((event) => void loadRecords(store).then(() => handlePurchaseEvent(store, event))),
    notifications.addOpenListener((requestedDate) => updateState(store, { requestedDate })),
  ];
  return () => removeListeners.forEach((removeListener) => removeListener());
}
