import { StyleSheet, View } from 'react-native';
import type { Daylight } from '../../domain/advice/types';
import { toInterval, type Interval } from '../../domain/interval';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS } from '../../domain/localTime';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { useMeasuredWidth } from '../base/useMeasuredWidth';
import { getFraction } from './timeScale';

const TICK_STEP_MS = 3 * HOUR_MS;
const SUN_ICON_SIZE = 13;
const TICK_LABEL_WIDTH = 50;

/** The three-hourly instants whose labels clear the sun times at both ends, and each other. */
function listTicks(format: Formatter, bounds: Interval, trackWidth: number, endLabelWidth: number) {
  const sinceMidnightMs = getMinuteOfDay(format.getClockTime(bounds.startMs)) * MINUTE_MS;
  const ticks: { instantMs: number; left: number }[] = [];
  let minimumLabelX = endLabelWidth;
  for (let instantMs = bounds.startMs - sinceMidnightMs; instantMs < bounds.endMs; instantMs += TICK_STEP_MS) {
    const left = getFraction(instantMs, bounds) * trackWidth - TICK_LABEL_WIDTH / 2;
    if (left < minimumLabelX || left + TICK_LABEL_WIDTH > trackWidth - endLabelWidth) continue;
    ticks.push({ instantMs, left });
    minimumLabelX = left + TICK_LABEL_WIDTH;
  }
  return ticks;
}

export function DayTrackLabels({ daylight }: { daylight: Daylight }) {
  const format = useFormatter();
  const [trackWidth, measureTrack] = useMeasuredWidth();
  const [startWidth, measureStart] = useMeasuredWidth();
  const [endWidth, measureEnd] = useMeasuredWidth();
  const ticks = listTicks(format, toInterval(daylight), trackWidth, Math.max(startWidth, endWidth));

  return (
    <Row justify="space-between" onLayout={measureTrack}>
      <Row gap={4} onLayout={measureStart}>
        {daylight.hasSunrise && <Icon name="Sunrise" size={SUN_ICON_SIZE} color="textMuted" />}
        <AppText variant="axis" color="textMuted">
          {format.formatTime(daylight.start)}
        </AppText>
      </Row>
      {ticks.map(({ instantMs, left }) => (
        <View key={instantMs} style={[styles.tick, { left }]}>
          <AppText variant="axis" color="textMuted">
            {format.formatAxisTime(instantMs)}
          </AppText>
        </View>
      ))}
      <Row gap={4} onLayout={measureEnd}>
        <AppText variant="axis" color="textMuted">
          {format.formatTime(daylight.end)}
        </AppText>
        {daylight.hasSunset && <Icon name="Sunset" size={SUN_ICON_SIZE} color="textMuted" />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', top: 0, width: TICK_LABEL_WIDTH, alignItems: 'center' },
});
