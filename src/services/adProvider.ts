import type { ComponentType } from 'react';

export type AdConsent = { canRequestAds: boolean; isPrivacyOptionsRequired: boolean };

export type BannerProps = { onLoaded: () => void; onFailed: () => void };

export interface AdProvider {
  /** Gathers consent where the law requires it, then starts the ad SDK if ads are allowed. No SDK starts before this. */
  start(): Promise<AdConsent>;
  /** Shows the form on which consent can be changed. */
  showPrivacyOptions(): Promise<AdConsent>;
  /** The 320 × 50 non-personalised banner. It requests an ad when mounted. */
  Banner: ComponentType<BannerProps>;
}
