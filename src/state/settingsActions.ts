import { DURATION_LIMITS, type Settings } from '../domain/settings';
import { updateState, type Store } from './createStore';
import { syncNotification } from './notificationSync';
import { saveRecord, updateRecord } from './persistence';

/** Returns `base` with the fields in which `next` differs from `previous`. */
function mergeChangedFields<Fields extends Record<string, unknown>>(
  base: Fields,
  previous: Fields,
  next: Fields,
): Fields {
  const changedEntries = Object.entries(next).filter(([field, value]) => value !== previous[field]);
  return { ...base, ...Object.fromEntries(changedEntries) };
}

/** The unchanged part of a nested setting is not saved, because it is a default while the settings are unread. */
export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  const previous = store.state.settings;
  const next = { ...previous, ...changes };
  await updateRecord(store, 'settings', (base) => ({
    ...base,
    ...changes,
    durationMinByMode: mergeChangedFields(base.durationMinByMode, previous.durationMinByMode, next.durationMinByMode),
    availability: mergeChangedFields(base.availability, previous.availability, next.availability),
  }));
  await syncNotification(store);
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
  const toggleId = ++store.tasks.notificationToggleId;
  const isGranted = isEnabled && (await store.services.notifications.requestPermission().catch(() => false));
  if (toggleId !== store.tasks.notificationToggleId) return;
  if (store.state.notification.wasPermissionWithdrawn)
    void saveRecord(store, 'notification', { wasPermissionWithdrawn: false });
  updateState(store, { notificationProblem: isEnabled && !isGranted ? 'permission_denied' : null });
  await updateSettings(store, { notifyEnabled: isGranted });
}
