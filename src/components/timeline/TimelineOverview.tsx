import { memo, useRef } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Interval } from '../../domain/interval';
import type { Timeline } from '../../domain/timeline';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { QUALITY_COLORS } from '../../theme/tones';
import { useMeasuredWidth } from '../base/useMeasuredWidth';
import { CHART_WIDTH, getHorizontalExtent } from './geometry';

const STRIP_HEIGHT = 28;
const BAR_GAP = 8;

const OverviewStrip = memo(function OverviewStrip({ timeline }: { timeline: Timeline }) {
  const palette = usePalette();
  const getFrame = (interval: Interval) => ({ ...getHorizontalExtent(interval, timeline), height: STRIP_HEIGHT });
  return (
    <View style={[styles.strip, { borderColor: palette.border }]}>
      <Svg width="100%" height={STRIP_HEIGHT} viewBox={`0 0 ${CHART_WIDTH} ${STRIP_HEIGHT}`} preserveAspectRatio="none">
        {timeline.nights.map((night) => (
          <Rect key={night.startMs} {...getFrame(night)} fill={palette.nightBand} />
        ))}
        {timeline.bands.map((band) => (
          <Rect key={band.startMs} {...getFrame(band)} fill={palette[QUALITY_COLORS[band.quality].band]} />
        ))}
        {timeline.hours.map((hour) => {
          const { x, width } = getFrame(hour);
          const column = { x: x + BAR_GAP / 2, width: width - BAR_GAP };
          if (!hour.weather)
            return <Rect key={x} {...column} y={STRIP_HEIGHT / 2 - 1} height={2} fill={palette.textMuted} />;
          if (!hour.weather.blockers.includes('rain')) return null;
          const height = Math.max(0.3, (hour.weather.chancePct ?? 0) / 100) * STRIP_HEIGHT;
          return <Rect key={x} {...column} y={STRIP_HEIGHT - height} height={height} fill={palette.rainChanceBar} />;
        })}
      </Svg>
    </View>
  );
});

type OverviewProps = {
  timeline: Timeline;
  scrollX: Animated.Value;
  viewportWidth: number;
  /** Receives the chart's x coordinate under the finger. */
  onSeek: (chartX: number) => void;
};

/** All 48 hours, with a frame around the visible ones. Touching or dragging scrolls the chart. */
export function TimelineOverview({ timeline, scrollX, viewportWidth, onSeek }: OverviewProps) {
  const palette = usePalette();
  const [width, measureWidth] = useMeasuredWidth();
  const translateX = scrollX.interpolate({
    inputRange: [0, CHART_WIDTH],
    outputRange: [0, width],
    extrapolate: 'clamp',
  });
  const frame = {
    width: (viewportWidth / CHART_WIDTH) * width,
    borderColor: palette.text,
    transform: [{ translateX }],
  };
  const stripPageX = useRef(0);

  // Android reports a move's `locationX` relative to the view under the finger, which may no longer be the strip.
  function seekToTouch({ nativeEvent }: GestureResponderEvent) {
    onSeek(((nativeEvent.pageX - stripPageX.current) / width) * CHART_WIDTH);
  }

  function startSeeking(event: GestureResponderEvent) {
    stripPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
  }

  return (
    <View
      aria-hidden
      testID="timeline-overview"
      onLayout={measureWidth}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startSeeking}
      onResponderMove={seekToTouch}
      style={styles.overview}
    >
      <OverviewStrip timeline={timeline} />
      <Animated.View style={[styles.viewport, frame]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { height: LAYOUT.touchTarget, justifyContent: 'center' },
  strip: { borderRadius: 8, borderWidth: 1, overflow: 'hidden', pointerEvents: 'none' },
  viewport: { position: 'absolute', top: 4, bottom: 4, borderRadius: 9, borderWidth: 2, pointerEvents: 'none' },
});
