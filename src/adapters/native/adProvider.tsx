import type * as AdSdk from 'react-native-google-mobile-ads';
import type { AdConsent, AdProvider, BannerProps } from '../../services/adProvider';

/**
 * Evaluating the package instantiates its native modules, and on Android the consent SDK with them. A static import
 * would do that at every launch, for ad-free users too.
 */
function loadAdSdk(): typeof AdSdk {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an inline require defers evaluation
  return require('react-native-google-mobile-ads');
}

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

/** The ad SDK may preload ads as it initialises, so that waits for consent. */
async function applyConsent(consentInfo: AdSdk.AdsConsentInfo): Promise<AdConsent> {
  const { MobileAds, AdsConsentPrivacyOptionsRequirementStatus } = loadAdSdk();
  const { canRequestAds, privacyOptionsRequirementStatus } = consentInfo;
  if (canRequestAds) await MobileAds().initialize();
  return {
    canRequestAds,
    isPrivacyOptionsRequired: privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

async function startAds(): Promise<AdConsent> {
  const { AdsConsent } = loadAdSdk();
  // When the update fails, Google's guidance is to use the consent stored by the previous launch.
  return applyConsent(await AdsConsent.gatherConsent().catch(() => AdsConsent.getConsentInfo()));
}

async function showPrivacyOptions(): Promise<AdConsent> {
  return applyConsent(await loadAdSdk().AdsConsent.showPrivacyOptionsForm());
}

export function createAdProvider(bannerUnitId: string): AdProvider {
  function Banner({ onLoaded, onFailed }: BannerProps) {
    const { BannerAd, BannerAdSize } = loadAdSdk();
    return (
      <BannerAd
        unitId={bannerUnitId}
        size={BannerAdSize.BANNER}
        requestOptions={REQUEST_OPTIONS}
        onAdLoaded={onLoaded}
        onAdFailedToLoad={onFailed}
      />
    );
  }

  return { start: startAds, showPrivacyOptions, Banner };
}
