import { createFakeServices } from '../fakes/fakeServices';
import entitlement from '../fixtures/storage/v1/entitlement.json';
import forecastCache from '../fixtures/storage/v1/forecastCache.json';
import notification from '../fixtures/storage/v1/notification.json';
import places from '../fixtures/storage/v1/places.json';
import settings from '../fixtures/storage/v1/settings.json';

/** By storage key. No field has its default value, so a field that fails to open is detected. */
export const VERSION_1 = { settings, places, forecastCache, entitlement, notification };

export function createVersion1Services() {
  const services = createFakeServices();
  for (const [key, envelope] of Object.entries(VERSION_1)) services.storage.items.set(key, JSON.stringify(envelope));
  return services;
}
