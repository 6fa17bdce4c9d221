import type { Settings } from '../domain/settings';
import { updateState, type Store } from './createStore';
import { syncNotification } from './notificationSync';
import { saveRecord } from './persistence';

export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  await Promise.all([saveRecord(store, 'settings', changes), syncNotification(store)]);
}

/** Asks for permission when enabling. A denial leaves the setting off and sets `notificationProblem`. */
export async function setNotificationEnabled(store: Store, isEnabled: boolean): Promise<void> {
  const isGranted = isEnabled && (await store.services.notifications.requestPermission().catch(() => false));
  updateState(store, { notificationProblem: isEnabled && !isGranted ? 'permission_denied' : null });
  await updateSettings(store, { notifyEnabled: isGranted });
}
