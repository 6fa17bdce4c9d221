import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findGaps, type Interval } from '../../domain/interval';
import type { Timeline } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { BAND_TOP, COLUMN_WIDTH, getHorizontalExtent, PLOT_BOTTOM } from './geometry';

const HOUR_LABEL_STEP = 3;
const HOUR_LABEL_WIDTH = COLUMN_WIDTH * HOUR_LABEL_STEP;
const MINIMUM_WIDTH = { text: 3.5 * COLUMN_WIDTH, icon: COLUMN_WIDTH };

type RangeLabelProps = {
  interval: Interval;
  timeline: Timeline;
  top: number;
  minimumWidth: number;
  children: ReactNode;
};

/** Omitted when `interval` is too narrow for it. */
function RangeLabel({ interval, timeline, top, minimumWidth, children }: RangeLabelProps) {
  const { x, width } = getHorizontalExtent(interval, timeline);
  return width < minimumWidth ? null : <View style={[styles.rangeLabel, { left: x, top, width }]}>{children}</View>;
}

function BandLabels({ timeline }: { timeline: Timeline }) {
  const { t } = useFormatter();
  const top = BAND_TOP + 5;
  const textLabels = [
    ...timeline.bands.map((band) => ({ ...band, text: t(`legend.${band.quality}`) })),
    ...timeline.gaps.map((gap) => ({ ...gap, text: t('timeline.noForecast') })),
  ];
  const forecastNights = timeline.nights.flatMap((night) => findGaps(night, timeline.gaps));
  return (
    <>
      {textLabels.map((label) => (
        <RangeLabel
          key={label.startMs}
          interval={label}
          timeline={timeline}
          top={top}
          minimumWidth={MINIMUM_WIDTH.text}
        >
          <AppText variant="axis">{label.text}</AppText>
        </RangeLabel>
      ))}
      {forecastNights.map((night) => (
        <RangeLabel
          key={night.startMs}
          interval={night}
          timeline={timeline}
          top={top}
          minimumWidth={MINIMUM_WIDTH.icon}
        >
          <Icon name="Moon" size={14} color="textMuted" />
        </RangeLabel>
      ))}
    </>
  );
}

export const TimelineLabels = memo(function TimelineLabels({ timeline }: { timeline: Timeline }) {
  const format = useFormatter();
  const hourLabels = timeline.hours.flatMap(({ startMs }, index) => {
    const isLabelled = Number(format.getClockTime(startMs).slice(0, 2)) % HOUR_LABEL_STEP === 0;
    const isClearOfEnds = index >= 2 && index < timeline.hours.length - 1;
    return isLabelled && isClearOfEnds ? [{ index, text: format.formatAxisTime(startMs) }] : [];
  });
  return (
    <View style={StyleSheet.absoluteFill}>
      <BandLabels timeline={timeline} />
      {timeline.days.map((day) => (
        <RangeLabel key={day.date} interval={day} timeline={timeline} top={4} minimumWidth={MINIMUM_WIDTH.text}>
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
          style={[styles.hourLabel, styles.centered, { left: (index - 1) * COLUMN_WIDTH }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rangeLabel: { position: 'absolute', paddingLeft: 7, alignItems: 'flex-start' },
  hourLabel: { position: 'absolute', top: PLOT_BOTTOM + 6 },
  centered: { width: HOUR_LABEL_WIDTH, textAlign: 'center' },
});
