import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { SkyName } from '../../theme/colors';
import { useAnimatedTarget } from '../base/useAnimatedTarget';

const SKY_NAMES: SkyName[] = ['good', 'workable', 'wait', 'not_today', 'night'];
const MINIMUM_SKY_HEIGHT = 340;
/** How far below the hero the sky fades into the background. */
const FADE_HEIGHT = 80;
const GRADIENT_STOPS = [0, 0.68, 1] as const;

function SkyLayer({ name, isVisible }: { name: SkyName; isVisible: boolean }) {
  const palette = usePalette();
  const opacity = useAnimatedTarget(isVisible ? 1 : 0, { useNativeDriver: true });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <LinearGradient
        colors={[...palette.sky[name], palette.background]}
        locations={GRADIENT_STOPS}
        style={styles.gradient}
      />
    </Animated.View>
  );
}

/** The gradient behind a screen's hero. A change of `name` cross-fades. */
export function Sky({ name, topInset, heroHeight }: { name: SkyName; topInset: number; heroHeight: number }) {
  return (
    <View style={[styles.sky, { height: topInset + Math.max(MINIMUM_SKY_HEIGHT, heroHeight + FADE_HEIGHT) }]}>
      {SKY_NAMES.map((layerName) => (
        <SkyLayer key={layerName} name={layerName} isVisible={layerName === name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  gradient: { flex: 1 },
});
