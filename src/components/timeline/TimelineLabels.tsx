import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { findGaps, type Interval } from '../../domain/interval';
import type { Timeline } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { BAND_TOP, COLUMN_WIDTH, getHorizontalExtent, PLOT_BOTTOM } from './geometry';

const HOUR_LABEL_STEP = 3;
const HOUR_LABEL_WIDTH = COLUMN_WIDTH * HOUR_LABEL_STEP;
const LABEL_WIDTH = { text: 3.5 * COLUMN_WIDTH, icon: COLUMN_WIDTH };

type ChartProps = { timeline: Timeline; scrollX: Animated.Value };

type RangeLabelProps = ChartProps & { interval: Interval; top: number; width: number; children: ReactNode };

/** Stays at the viewport's left edge while `interval` scrolls past it. Omitted when `interval` is narrower than `width`. */
function RangeLabel({ interval, timeline, scrollX, top, width, children }: RangeLabelProps) {
  const extent = getHorizontalExtent(interval, timeline);
  const maxTranslateX = extent.width - width;
  if (maxTranslateX < 0) return null;
  const translateX = scrollX.interpolate({
    inputRange: [extent.x, extent.x + maxTranslateX],
    outputRange: [0, maxTranslateX],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View style={[styles.rangeLabel, { left: extent.x, top, width, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

function BandLabels(chart: ChartProps) {
  const { t } = useFormatter();
  const { bands, gaps, nights } = chart.timeline;
  const top = BAND_TOP + 5;
  const textLabels = [
    ...bands.map((band) => ({ ...band, text: t(`legend.${band.quality}`) })),
    ...gaps.map((gap) => ({ ...gap, text: t('timeline.noForecast') })),
  ];
  return (
    <>
      {textLabels.map((label) => (
        <RangeLabel key={label.startMs} {...chart} interval={label} top={top} width={LABEL_WIDTH.text}>
          <AppText variant="axis">{label.text}</AppText>
        </RangeLabel>
      ))}
      {nights
        .flatMap((night) => findGaps(night, gaps))
        .map((night) => (
          <RangeLabel key={night.startMs} {...chart} interval={night} top={top} width={LABEL_WIDTH.icon}>
            <Icon name="Moon" size={14} color="textMuted" />
          </RangeLabel>
        ))}
    </>
  );
}

export const TimelineLabels = memo(function TimelineLabels(chart: ChartProps) {
  const { timeline } = chart;
  const format = useFormatter();
  const hourLabels = timeline.hours.flatMap(({ startMs }, index) => {
    const isLabelled = Number(format.getClockTime(startMs).slice(0, 2)) % HOUR_LABEL_STEP === 0;
    const isClearOfEnds = index >= 3 && index < timeline.hours.length - 1;
    return isLabelled && isClearOfEnds ? [{ index, text: format.formatAxisTime(startMs) }] : [];
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <BandLabels {...chart} />
      {timeline.days.map((day) => (
        <RangeLabel key={day.date} interval={day} {...chart} top={4} width={LABEL_WIDTH.text}>
          <AppText variant="axisTitle">{format.formatDayName(day.date)}</AppText>
        </RangeLabel>
      ))}
      <AppText variant="axis" style={styles.hourLabel}>
        {format.t('timeline.now')}
      </AppText>
      {hourLabels.map(({ index, text }) => (
        <AppText
          key={index}
          variant="axis"
          color="textMuted"
          style={[styles.hourLabel, styles.centered, { left: index * COLUMN_WIDTH - HOUR_LABEL_WIDTH / 2 }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rangeLabel: { position: 'absolute', paddingLeft: 5, alignItems: 'flex-start' },
  hourLabel: { position: 'absolute', top: PLOT_BOTTOM + 6 },
  centered: { width: HOUR_LABEL_WIDTH, textAlign: 'center' },
});
