import { Animated, StyleSheet, View } from 'react-native';
import type { Assessment, WindowAssessment } from '../../domain/advice/types';
import {
  containsInstant,
  findGaps,
  toInterval,
  toTimeRange,
  type Interval,
  type TimeRange,
} from '../../domain/interval';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { QUALITY_COLORS } from '../../theme/tones';
import { useAnimatedTarget } from '../base/useAnimatedTarget';
import { DayTrackLabels } from './DayTrackLabels';
import { GapDashes } from './GapDashes';
import { getFraction, getSpanStyle, toPercent } from './timeScale';

const TRACK_HEIGHT = 24;
const BAR_HEIGHT = 10;

function Segment({ range, bounds, color }: { range: TimeRange; bounds: Interval; color: ColorName }) {
  return (
    <View style={[styles.segment, getSpanStyle(toInterval(range), bounds), { backgroundColor: usePalette()[color] }]} />
  );
}

function WindowPill({ day, bounds }: { day: WindowAssessment; bounds: Interval }) {
  const palette = usePalette();
  const window = toInterval(day.window);
  const position = useAnimatedTarget(getFraction(window.startMs, bounds), { useNativeDriver: false });
  const left = position.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  const backgroundColor = palette[QUALITY_COLORS[day.conditions.quality].marker];
  const colors = { backgroundColor, boxShadow: `0 0 0 2px ${palette.surface}` };
  return <Animated.View style={[styles.pill, getSpanStyle(window, bounds), { left }, colors]} />;
}

/** Sunrise to sunset: where a wash fits, where it rains, the window and the present. */
export function DayTrack({ day }: { day: Assessment }) {
  const palette = usePalette();
  const format = useFormatter();
  const { daylight } = day;
  if (!daylight) return null;
  const bounds = toInterval(daylight);
  const gaps = day.forecastGaps.map(toInterval);
  const hasSunTimes = daylight.hasSunrise && daylight.hasSunset;
  const label = hasSunTimes
    ? format.t('window.track', { range: format.formatRange(daylight) })
    : format.t('window.sunUpAllDay');

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={styles.track}>
        <View style={styles.bar}>
          {findGaps(bounds, gaps).map((interval) => (
            <Segment key={interval.startMs} range={toTimeRange(interval)} bounds={bounds} color="trackBackground" />
          ))}
          <GapDashes gaps={gaps} bounds={bounds} height={BAR_HEIGHT} />
          {day.rainPeriods.map((period) => (
            <Segment key={period.start} range={period} bounds={bounds} color="rainChanceBar" />
          ))}
          {day.bands.map((band) => (
            <Segment key={band.start} range={band} bounds={bounds} color={QUALITY_COLORS[band.quality].band} />
          ))}
        </View>
        {day.window && <WindowPill key={day.date} day={day} bounds={bounds} />}
        {containsInstant(bounds, format.nowMs) && (
          <View
            style={[
              styles.nowLine,
              { left: toPercent(getFraction(format.nowMs, bounds)), backgroundColor: palette.text },
            ]}
          />
        )}
      </View>
      <DayTrackLabels daylight={daylight} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 3 },
  track: { height: TRACK_HEIGHT, justifyContent: 'center' },
  bar: { height: BAR_HEIGHT },
  segment: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  pill: { top: 3, height: 18, minWidth: 10, borderRadius: 7 },
  nowLine: { position: 'absolute', top: 0, width: 2, marginLeft: -2, height: TRACK_HEIGHT, borderRadius: 1 },
});
