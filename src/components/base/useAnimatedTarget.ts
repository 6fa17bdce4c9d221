import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { TRANSITION_DURATION_MS } from '../../theme/tokens';

/** Returns a value that eases to each new `target`, or jumps to it when the phone asks for reduced motion. */
export function useAnimatedTarget(target: number, { useNativeDriver }: { useNativeDriver: boolean }): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const previousTarget = useRef(target);

  useEffect(() => {
    if (previousTarget.current === target) return;
    previousTarget.current = target;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : TRANSITION_DURATION_MS;
      Animated.timing(value, { toValue: target, duration, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
    });
  }, [target, value, useNativeDriver]);

  return value;
}
