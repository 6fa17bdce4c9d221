import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TIMELINE_HOUR_COUNT, type TimelineHour } from '../../domain/timeline';
import { usePalette } from '../../theme/PaletteContext';
import { BAND_TOP, BAR_WIDTH, COLUMN_WIDTH, getY, PLOT_BOTTOM, PLOT_TOP } from './geometry';

const DOT_SIZE = 11;

/** One touch target for each hour. A screen reader steps through the chart's value instead. */
export const HourTargets = memo(function HourTargets({ onSelect }: { onSelect: (index: number) => void }) {
  return (
    <View style={styles.targets}>
      {Array.from({ length: TIMELINE_HOUR_COUNT }, (_, index) => (
        <Pressable
          key={index}
          accessible={false}
          tabIndex={-1}
          testID={`hour-${index}`}
          onPress={() => onSelect(index)}
          style={styles.target}
        />
      ))}
    </View>
  );
});

export function HourMarker({ hour, index, rainScaleMm }: { hour: TimelineHour; index: number; rainScaleMm: number }) {
  const palette = usePalette();
  const left = index * COLUMN_WIDTH;
  const dotColors = { backgroundColor: palette.rainfallLine, borderColor: palette.surface };
  const getDotPosition = (precipMm: number) => ({
    left: left + (COLUMN_WIDTH - DOT_SIZE) / 2,
    top: getY(precipMm / rainScaleMm) - DOT_SIZE / 2,
  });
  const barTop = getY((hour.weather?.chancePct ?? 0) / 100);
  const bar = { left: left + (COLUMN_WIDTH - BAR_WIDTH) / 2, top: barTop, height: PLOT_BOTTOM - barTop };
  return (
    <>
      <View style={[styles.bar, bar, { backgroundColor: palette.rainChanceBar }]} />
      <View style={[styles.outline, { left, borderColor: palette.text }]} />
      {hour.weather && <View style={[styles.dot, dotColors, getDotPosition(hour.weather.values.precipMm)]} />}
    </>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', top: BAND_TOP, bottom: 0, flexDirection: 'row' },
  target: { width: COLUMN_WIDTH },
  bar: { position: 'absolute', width: BAR_WIDTH, borderRadius: 4, opacity: 0.7 },
  outline: {
    position: 'absolute',
    top: PLOT_TOP - 3,
    width: COLUMN_WIDTH,
    height: PLOT_BOTTOM - PLOT_TOP + 6,
    borderRadius: 9,
    borderWidth: 1.5,
  },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
});
