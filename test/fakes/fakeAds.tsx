import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/base/AppText';
import type { AdProvider, BannerProps } from '../../src/services/adProvider';

export type FakeAds = AdProvider & {
  consent: { canRequestAds: boolean; isPrivacyOptionsRequired: boolean };
  bannerResult: 'loaded' | 'failed' | 'no_answer';
  startCount: number;
};

export function createFakeAds(): FakeAds {
  function Banner({ onLoaded, onFailed }: BannerProps) {
    useEffect(() => {
      if (ads.bannerResult === 'loaded') onLoaded();
      if (ads.bannerResult === 'failed') onFailed();
    }, [onLoaded, onFailed]);
    return (
      <View style={styles.banner}>
        <AppText variant="axis" color="textMuted">
          Sample banner
        </AppText>
      </View>
    );
  }

  const ads: FakeAds = {
    consent: { canRequestAds: true, isPrivacyOptionsRequired: false },
    bannerResult: 'loaded',
    startCount: 0,
    async start() {
      ads.startCount += 1;
      return ads.consent;
    },
    showPrivacyOptions: async () => ads.consent,
    Banner,
  };
  return ads;
}

const styles = StyleSheet.create({
  banner: { width: 320, height: 50, alignItems: 'center', justifyContent: 'center' },
});
