import type { Services } from '../../src/services/services';
import { createStore, type Store } from '../../src/state/createStore';
import { resumeApp } from '../../src/state/lifecycle';
import { waitForWrites } from '../../src/state/persistence';

type NonUiServices = Omit<Services, 'ads' | 'TimePicker'>;

const NO_CONSENT = { canRequestAds: false, isPrivacyOptionsRequired: false };

/** Completes the result of `createFakeServices` with inert UI services, so that the store runs under Node. */
export function createTestStore(services: NonUiServices) {
  const ads = { start: async () => NO_CONSENT, showPrivacyOptions: async () => NO_CONSENT, Banner: () => null };
  return createStore({ ads, TimePicker: () => null, ...services });
}

/** Simulates a launch, and waits for the work that it starts. Call it again with the same services for a restart. */
export async function launchStore(services: NonUiServices) {
  const store = createTestStore(services);
  await resumeApp(store);
  await waitUntilIdle(store);
  return store;
}

/** Waits for the pending refresh, notification synchronisation and storage writes. */
async function waitUntilIdle(store: Store) {
  const { tasks } = store;
  await tasks.refresh?.promise;
  await tasks.notificationQueue.enqueue(async () => undefined);
  await waitForWrites(store);
}
