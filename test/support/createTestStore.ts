import { createStore } from '../../src/state/createStore';
import { resumeApp } from '../../src/state/lifecycle';
import { waitForWrites } from '../../src/state/persistence';

const NO_CONSENT = { canRequestAds: false, isPrivacyOptionsRequired: false };

/** Completes the result of `createFakeServices` with inert UI services, so that the store runs under Node. */
export function createTestStore(services) {
  const ads = { start: async () => NO_CONSENT, showPrivacyOptions: async () => NO_CONSENT, Banner: () => null };
  return createStore({ ads, TimePicker: () => null, ...services });
}

/** Simulates a launch, and waits for the work that it starts. Call it again with the same services for a restart. */
export async function launchStore(services) {
  const store = createTestStore(services);
  await resumeApp(store);
  await waitUntilIdle(store);
  return store;
}

/** Waits for the pending refresh, notification synchronisation and storage writes. */
async function waitUntilIdle(store) {
  const { tasks } = store;
  await tasks.refresh?.promise;
  await tasks.notificationQueue.enqueue(async () => undefined);
  await waitForWrites(store);
}
