import { isFirstRunComplete, type AppState } from './appState';
import { updateState, type Store } from './createStore';

/** False until it is certain that the user has not removed ads, so that the SDKs never start for one who has. */
export function areAdsEnabled(state: AppState): boolean {
  const isEntitlementKnown = state.isOwnershipChecked && !state.failedRecords.includes('entitlement');
  return isEntitlementKnown && !state.entitlement.adFree && isFirstRunComplete(state);
}

/** Starts the consent and ad SDKs once. After a failure, or without consent, there is no banner, and the next call tries again. */
export async function startAds(store: Store): Promise<void> {
  const { services, state, tasks } = store;
  if (!areAdsEnabled(state)) return;
  tasks.adStart ??= services.ads.start().then(
    (adConsent) => {
      // An offline start also ends without consent.
      if (!adConsent.canRequestAds) tasks.adStart = null;
      updateState(store, { adConsent });
    },
    () => {
      tasks.adStart = null;
    },
  );
  await tasks.adStart;
}

/** Returns false when the form could not be shown. */
export async function showAdPrivacyOptions(store: Store): Promise<boolean> {
  const adConsent = await store.services.ads.showPrivacyOptions().catch(() => null);
  if (adConsent) updateState(store, { adConsent });
  return adConsent !== null;
}
