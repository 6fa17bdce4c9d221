import { DURATION_LIMITS, type Settings } from '../domain/settings';
import { updateState, type Store } from './createStore';
import { syncNotification } from './notificationSync';
import { saveRecord } from './persistence';

export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  await Promise.all([saveRecord(store, 'settings', changes), syncNotification(store)]);
}

/** Changes the duration of the selected wash mode, within its limits. */
export function changeDuration(store: Store, deltaMin: number): Promise<void> {
  const { washMode, durationMinByMode } = store.state.settings;
  const { minimumMin, maximumMin } = DURATION_LIMITS;
  const durationMin = Math.min(maximumMin, Math.max(minimumMin, durationMinByMode[washMode] + deltaMin));
  return updateSettings(store, { durationMinByMode: { ...durationMinByMode, [washMode]: durationMin } });
}

/** Asks for permission when enabling. A denial leaves the setting off and sets `notificationProblem`. */
export async function setNotificationEnabled(store: Store, isEnabled: boolean): Promise<void> {
  const isGranted = isEnabled && (await store.services.notifications.requestPermission().catch(() => false));
  updateState(store, { notificationProblem: isEnabled && !isGranted ? 'permission_denied' : null });
  await updateSettings(store, { notifyEnabled: isGranted });
}
