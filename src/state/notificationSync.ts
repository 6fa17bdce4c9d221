import { addDays, getLocalDate, toIsoString } from '../domain/localTime';
import { planNotification } from '../domain/notificationPlan';
import { describeNotification } from '../i18n/describeNotification';
import { createFormatter } from '../i18n/formatter';
import type { NotificationRequest } from '../services/notificationScheduler';
import { updateState, type Store } from './createStore';
import { saveRecord } from './persistence';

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

/** The permission can be withdrawn in the phone's settings at any time. */
async function disableWithoutPermission(store: Store): Promise<void> {
  if (!store.state.settings.notifyEnabled || (await store.services.notifications.hasPermission())) return;
  updateState(store, { notificationProblem: 'permission_denied' });
  await saveRecord(store, 'settings', { notifyEnabled: false });
}

async function applyRequest(store: Store, request: NotificationRequest | null): Promise<void> {
  const { notifications } = store.services;
  const { notification, settings, locale, nowMs } = store.state;
  if (request) {
    const notificationId = await notifications.schedule(request);
    const scheduled = { notificationId, forDate: request.forDate, triggerAt: toIsoString(request.triggerAt.getTime()) };
    await saveRecord(store, 'notification', { scheduled });
    return;
  }
  // Android's alarms are inexact, so a notification whose trigger has passed may still be pending. It is left to fire.
  const tomorrow = addDays(getLocalDate(nowMs, locale.timeZone), 1);
  const mayBeOverdue = settings.notifyEnabled && !notification.scheduled && notification.announcedDate === tomorrow;
  if (!mayBeOverdue) await notifications.cancel();
  if (notification.scheduled) await saveRecord(store, 'notification', { scheduled: null });
}

async function synchronize(store: Store): Promise<void> {
  const { services, state, tasks } = store;
  if (tasks.unreadRecords.has('settings')) return;
  await recordDelivery(store);
  await disableWithoutPermission(store);

  const isEnabled = state.settings.notifyEnabled;
  const request = buildRequest(store);
  const signature = JSON.stringify({ isEnabled, request });
  if (signature === tasks.notificationSignature) return;
  tasks.notificationSignature = null;
  await applyRequest(store, request);
  await services.background.setRefreshEnabled(isEnabled);
  tasks.notificationSignature = signature;
  if (state.notificationProblem === 'scheduling_failed') updateState(store, { notificationProblem: null });
}

/** Makes the pending notification and the background refresh match the state. Calls run in sequence and never reject. */
export function syncNotification(store: Store): Promise<void> {
  return store.tasks.notificationQueue.enqueue(() =>
    synchronize(store).catch(() => {
      if (store.state.settings.notifyEnabled) updateState(store, { notificationProblem: 'scheduling_failed' });
    }),
  );
}
