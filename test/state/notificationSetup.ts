import { createFakeServices } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { openApp } from './storeHarness';

export const RAIN = { defaults: { rainChancePct: 90 } };
export const TOMORROW_AT_19 = { forDate: '2026-05-13', triggerAt: new Date(parseLocalTime('19:00')) };

/** Opens the app with the notification turned on. */
export async function openEnabled(options = {}) {
  const services = createFakeServices({ settings: { notifyEnabled: true }, ...options });
  return { services, notifications: services.notifications, store: await openApp(services) };
}
