import { toIsoString } from '../domain/localTime';
import { planNotification } from '../domain/notificationPlan';
import { describeNotification } from '../i18n/describeNotification';
import { createFormatter } from '../i18n/formatter';
import type { NotificationRequest } from '../services/notificationScheduler';
import type { AppState } from './appState';
import { getCurrentMinuteMs, updateState, type Store } from './createStore';
import { saveRecord } from './persistence';
import { rejectAfterTimeout } from './timeout';

function buildRequest({ state, i18n }: Store): NotificationRequest | null {
  const { advice, settings, locale, nowMs } = state;
  if (!settings.notifyEnabled || !advice) return null;
  const plan = planNotification({
    assessments: advice.assessments,
    notifyTime: settings.notifyTime,
    phoneTimeZone: locale.timeZone,
    nowMs,
    announcedDate: state.notification.announcedDate,
  });
  if (!plan) return null;
  const formatter = createFormatter({ t: i18n.t, units: settings, locale, timeZone: advice.place.tz, nowMs });
  const text = describeNotification(formatter, plan.day, advice);
  return { ...text, forDate: plan.day.date, triggerAt: new Date(plan.triggerMs) };
}

async function recordDelivery(store: Store): Promise<void> {
  const { scheduled } = store.state.notification;
  if (!scheduled || Date.parse(scheduled.triggerAt) > store.state.nowMs) return;
  await saveRecord(store, 'notification', { scheduled: null, announcedDate: scheduled.forDate });
}

/** Android's alarms are inexact, so a notification may be pending after its trigger. It stays while its day is good. */
function isAnnouncementCurrent({ advice, settings, notification }: AppState): boolean {
  if (!settings.notifyEnabled || notification.scheduled) return false;
  const day = advice?.assessments.find(({ date }) => date === notification.announcedDate);
  return day?.verdict === 'good' && !day.isToday;
}

/** The permission can be withdrawn in the phone's settings at any time. A check that fails changes nothing. */
async function disableWithoutPermission(store: Store): Promise<void> {
  const { services, state } = store;
  if (!state.settings.notifyEnabled && !state.notification.wasPermissionWithdrawn) return;
  if (await rejectAfterTimeout(services.notifications.hasPermission()).catch(() => true)) return;
  updateState(store, { notificationProblem: 'permission_denied' });
  if (!state.settings.notifyEnabled) return;
  await Promise.all([
    saveRecord(store, 'settings', { notifyEnabled: false }),
    saveRecord(store, 'notification', { wasPermissionWithdrawn: true }),
  ]);
}

async function cancelNotification(store: Store): Promise<void> {
  await rejectAfterTimeout(store.services.notifications.cancel());
  if (store.state.notification.scheduled) await saveRecord(store, 'notification', { scheduled: null });
}

/** After a failure the previous notification is cancelled, because its day or text may no longer be true. */
async function scheduleNotification(store: Store, request: NotificationRequest): Promise<void> {
  try {
    const notificationId = await rejectAfterTimeout(store.services.notifications.schedule(request));
    const scheduled = { notificationId, forDate: request.forDate, triggerAt: toIsoString(request.triggerAt.getTime()) };
    await saveRecord(store, 'notification', { scheduled });
  } catch (error) {
    await cancelNotification(store);
    throw error;
  }
}

async function applyNotificationState(store: Store): Promise<void> {
  const { services, state, tasks } = store;
  if (!state.isLoaded || tasks.unreadRecords.has('settings')) return;
  await disableWithoutPermission(store);
  // The minute timer does not run while a system prompt or another app is in front.
  updateState(store, { nowMs: getCurrentMinuteMs(services.clock) });
  await recordDelivery(store);

  const isEnabled = state.settings.notifyEnabled;
  const request = buildRequest(store);
  const shouldCancel = !request && !isAnnouncementCurrent(state);
  const signature = JSON.stringify({ isEnabled, request, shouldCancel });
  if (signature === tasks.notificationSignature) return;
  tasks.notificationSignature = null;
  try {
    if (request) await scheduleNotification(store, request);
    if (shouldCancel) await cancelNotification(store);
  } finally {
    await rejectAfterTimeout(services.background.setRefreshEnabled(isEnabled));
  }
  tasks.notificationSignature = signature;
  if (state.notificationProblem === 'scheduling_failed') updateState(store, { notificationProblem: null });
}

/** Makes the pending notification and the background refresh match the state. Calls run in sequence and never reject. */
export function syncNotification(store: Store): Promise<void> {
  return store.tasks.notificationQueue.enqueue(() =>
    applyNotificationState(store).catch(() => {
      if (store.state.settings.notifyEnabled) updateState(store, { notificationProblem: 'scheduling_failed' });
    }),
  );
}
