import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { Timeline, TimelineHour } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeHourForScreenReader } from '../../i18n/describeTimeline';
import type { Formatter } from '../../i18n/formatter';
import { listQualityLegendItems } from '../advice/qualityLegend';
import { Card } from '../base/Card';
import { Legend, type LegendItem } from '../base/Legend';
import { Row } from '../base/Row';
import { HourMarker, HourTargets } from './HourSelection';
import { TimelineAxis } from './TimelineAxis';
import { TimelineLabels } from './TimelineLabels';
import { TimelineOverview } from './TimelineOverview';
import { TimelinePlot } from './TimelinePlot';
import { getRainScaleMm } from './geometry';
import { useChartScroll } from './useChartScroll';

function listLegendItems(format: Formatter, timeline: Timeline): LegendItem[] {
  const { t } = format;
  const hasUnknownHour = timeline.hours.some(({ weather }) => !weather || weather.chancePct === null);
  const items: LegendItem[] = [
    { label: t('legend.chance'), color: 'rainChanceBar' },
    { label: t('legend.rainfall'), color: 'rainfallLine', shape: 'line' },
    ...listQualityLegendItems(format, timeline.bands),
    { label: t('legend.night'), color: 'nightBand', shape: 'outlined' },
  ];
  return hasUnknownHour ? [...items, { label: t('legend.unknown'), color: 'surface', shape: 'dashed' }] : items;
}

type TimelineChartProps = {
  timeline: Timeline;
  selectedHour: TimelineHour;
  selectedIndex: number;
  /** Must keep its identity between renders, so that selecting an hour redraws only the marker. */
  onSelect: (index: number) => void;
};

export function TimelineChart({ timeline, selectedHour, selectedIndex, onSelect }: TimelineChartProps) {
  const format = useFormatter();
  const { scrollViewRef, scrollX, viewportWidth, measureViewport, handleScroll, centerOn } =
    useChartScroll(selectedIndex);
  const rainScaleMm = useMemo(() => getRainScaleMm(timeline, format.rainUnit), [timeline, format.rainUnit]);
  const legendItems = useMemo(() => listLegendItems(format, timeline), [format, timeline]);

  return (
    <Card style={styles.card}>
      <Row
        accessible
        role="slider"
        aria-label={format.t('timeline.chart')}
        aria-valuetext={describeHourForScreenReader(format, selectedHour)}
        accessibilityActions={[
          { name: 'increment', label: format.t('timeline.nextHour') },
          { name: 'decrement', label: format.t('timeline.previousHour') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSelect(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        gap={0}
        align="stretch"
      >
        <TimelineAxis side="left" color="textMuted" formatLabel={(fraction) => format.formatPercent(fraction * 100)} />
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          importantForAccessibility="no-hide-descendants"
          showsHorizontalScrollIndicator={false}
          onLayout={measureViewport}
          onScroll={handleScroll}
          scrollEventThrottle={16}
        >
          <View>
            <TimelinePlot timeline={timeline} rainScaleMm={rainScaleMm} />
            <TimelineLabels timeline={timeline} scrollX={scrollX} />
            <HourMarker hour={selectedHour} index={selectedIndex} rainScaleMm={rainScaleMm} />
            <HourTargets onSelect={onSelect} />
          </View>
        </Animated.ScrollView>
        <TimelineAxis
          side="right"
          color="rainfallLine"
          formatLabel={(fraction) => format.formatRain(fraction * rainScaleMm)}
        />
      </Row>
      <TimelineOverview timeline={timeline} scrollX={scrollX} viewportWidth={viewportWidth} onSeek={centerOn} />
      <Legend items={legendItems} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingHorizontal: 10, paddingTop: 8 } });
