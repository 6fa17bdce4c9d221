import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, type ScrollViewInstance } from 'react-native';
import { useMeasuredWidth } from '../base/useMeasuredWidth';
import { COLUMN_WIDTH } from './geometry';

/** The chart's scroll position. A selected column that is not wholly visible is scrolled to the centre. */
export function useChartScroll(selectedIndex: number) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [handleScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true }),
  );
  const [viewportWidth, measureViewport] = useMeasuredWidth();
  const offsetX = useRef(0);

  useEffect(() => {
    const listenerId = scrollX.addListener(({ value }) => (offsetX.current = value));
    return () => scrollX.removeListener(listenerId);
  }, [scrollX]);

  useEffect(() => {
    const columnX = selectedIndex * COLUMN_WIDTH;
    if (columnX >= offsetX.current && columnX + COLUMN_WIDTH <= offsetX.current + viewportWidth) return;
    const x = Math.max(0, columnX - viewportWidth / 2);
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      scrollViewRef.current?.scrollTo({ x, animated: !isReduced });
    });
  }, [selectedIndex, viewportWidth]);

  function centerOn(chartX: number) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chartX - viewportWidth / 2), animated: false });
  }

  return { scrollViewRef, scrollX, viewportWidth, measureViewport, handleScroll, centerOn };
}
