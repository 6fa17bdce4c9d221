import { StyleSheet, View } from 'react-native';
import { THRESHOLDS } from '../../domain/advice/thresholds';
import type { OutlookHour, WindowAssessment } from '../../domain/advice/types';
import { findGaps, mergeIntervals, toInterval } from '../../domain/interval';
import { HOUR_MS } from '../../domain/localTime';
import { useFormatter } from '../../i18n/FormatterContext';
import { usePalette } from '../../theme/PaletteContext';
import { AppText } from '../base/AppText';
import { Row } from '../base/Row';
import { GapDashes } from './GapDashes';
import { getSpanStyle } from './timeScale';

/** The height of a 100% chance. */
const BAR_HEIGHT = 28;
const MINIMUM_BAR_HEIGHT = 9;
const LINE_HEIGHT = 5;

function isWet({ chancePct, precipMm }: OutlookHour): boolean {
  return precipMm >= THRESHOLDS.rain.precipMm || (chancePct ?? 0) >= THRESHOLDS.outlook.dryBelowChancePct;
}

/** The 24 hours after the wash: a solid line where forecast, dashes where not, and a bar for each wet hour. */
export function OutlookChart({ day: { window, outlook, isToday } }: { day: WindowAssessment }) {
  const palette = usePalette();
  const format = useFormatter();
  const startMs = Date.parse(window.end);
  const bounds = { startMs, endMs: startMs + THRESHOLDS.outlook.spanHours * HOUR_MS };
  const coveredIntervals = mergeIntervals(outlook.hours.map(toInterval));
  const wetHours = outlook.hours.filter(isWet);
  const isDrySoFar = !outlook.rainStart && outlook.hours.every((hour) => hour.chancePct !== null);
  const knownColor = outlook.rainStart ? palette.trackBackground : palette.workableBand;
  const lineColor = isDrySoFar ? palette.goodBand : knownColor;
  const start = format.formatDayAndTime(bounds.startMs, !isToday);
  const end = format.formatDayAndTime(bounds.endMs, !isToday);
  const label = format.t('outlook.span', { start, end: format.formatDayAndTime(outlook.spanEnd, !isToday) });

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={{ height: wetHours.length > 0 ? BAR_HEIGHT : LINE_HEIGHT }}>
        <GapDashes gaps={findGaps(bounds, coveredIntervals)} bounds={bounds} height={LINE_HEIGHT} />
        {coveredIntervals.map((interval) => (
          <View
            key={interval.startMs}
            style={[styles.line, getSpanStyle(interval, bounds), { backgroundColor: lineColor }]}
          />
        ))}
        {wetHours.map((hour) => {
          const height = Math.max(MINIMUM_BAR_HEIGHT, ((hour.chancePct ?? 0) / 100) * BAR_HEIGHT);
          return (
            <View key={hour.start} style={[styles.column, getSpanStyle(toInterval(hour), bounds)]}>
              <View style={[styles.bar, { height, backgroundColor: palette.rainChanceBar }]} />
            </View>
          );
        })}
      </View>
      <Row justify="space-between">
        <AppText variant="axis" color="textMuted">
          {start}
        </AppText>
        <AppText variant="axis" color="textMuted">
          {end}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  line: { bottom: 0, height: LINE_HEIGHT, borderRadius: LINE_HEIGHT / 2 },
  column: { bottom: 0 },
  bar: { marginHorizontal: 1.25, borderRadius: 3 },
});
