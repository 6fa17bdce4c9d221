import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { areAdsEnabled, startAds } from '../../state/ads';
import { usePalette } from '../../theme/PaletteContext';

/** Stays mounted without height until an ad has loaded and after one has failed, so that the SDK can retry. */
function BannerSlot() {
  const { Banner } = useStore().services.ads;
  const { t } = useFormatter();
  const backgroundColor = usePalette().trackBackground;
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoaded = useCallback(() => setIsLoaded(true), []);
  const handleFailed = useCallback(() => setIsLoaded(false), []);
  return (
    <View
      aria-label={t('today.advertisement')}
      aria-hidden={!isLoaded}
      style={[styles.slot, isLoaded ? { backgroundColor } : styles.collapsed]}
    >
      <Banner onLoaded={handleLoaded} onFailed={handleFailed} />
    </View>
  );
}

export function AdBanner() {
  const store = useStore();
  const state = useAppState();
  const isEnabled = areAdsEnabled(state);
  useEffect(() => {
    if (isEnabled) void startAds(store);
  }, [isEnabled, store]);
  return isEnabled && state.adConsent?.canRequestAds ? <BannerSlot /> : null;
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center' },
  collapsed: { height: 0, overflow: 'hidden' },
});
