import { StyleSheet, View } from 'react-native';
import type { HourStatus, TimelineHour } from '../../domain/timeline';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeHourStatus, describeHourValues } from '../../i18n/describeTimeline';
import { VERDICT_APPEARANCE } from '../advice/appearance';
import { AppText } from '../base/AppText';
import { Badge, type Appearance } from '../base/Badge';
import { IconButton } from '../base/Button';
import { Card } from '../base/Card';
import { getWrappingStyle, Row } from '../base/Row';

const STATUS_APPEARANCE: Record<HourStatus, Appearance> = {
  good: VERDICT_APPEARANCE.good,
  workable: VERDICT_APPEARANCE.workable,
  no_forecast: VERDICT_APPEARANCE.no_forecast,
  rain_follows: { icon: 'CloudDrizzle', tone: 'neutral' },
  rain: { icon: 'CloudRain', tone: 'not_today' },
  freezing: { icon: 'Snowflake', tone: 'not_today' },
  wind: { icon: 'Wind', tone: 'not_today' },
  dark: { icon: 'Moon', tone: 'wait' },
  dusk: { icon: 'Sunset', tone: 'wait' },
  unavailable: { icon: 'CalendarClock', tone: 'wait' },
  too_short: { icon: 'Timer', tone: 'wait' },
};

type HourCardProps = { hour: TimelineHour; hasPrevious: boolean; hasNext: boolean; onStep: (offset: number) => void };

export function HourCard({ hour, hasPrevious, hasNext, onStep }: HourCardProps) {
  const format = useFormatter();
  const { t } = format;
  const status = describeHourStatus(format, hour);
  const values = hour.weather ? describeHourValues(format, hour.weather) : [];
  return (
    <Card style={styles.card}>
      <View>
        <Row gap={0} align="flex-start">
          <AppText role="heading" variant="heading" style={styles.title}>
            {format.formatDayAndTime(hour.startMs)}
          </AppText>
          <IconButton
            icon="ChevronLeft"
            label={t('timeline.previousHour')}
            disabled={!hasPrevious}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon="ChevronRight"
            label={t('timeline.nextHour')}
            disabled={!hasNext}
            onPress={() => onStep(1)}
          />
        </Row>
        <Row accessible wrap>
          <Badge label={status.label} {...STATUS_APPEARANCE[hour.status]} />
          <AppText variant="caption" color="textMuted" style={styles.explanation}>
            {status.text}
          </AppText>
        </Row>
      </View>
      {values.length > 0 && (
        <Row wrap gap={0} style={styles.values}>
          {values.map(({ label, value }) => (
            <View key={label} accessible aria-label={t('common.labelled', { label, value })} style={styles.value}>
              <AppText variant="heading">{value}</AppText>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 8 },
  title: { flex: 1, paddingVertical: 10 },
  explanation: getWrappingStyle(170),
  values: { rowGap: 8 },
  value: { minWidth: '33%', maxWidth: '100%', paddingRight: 12 },
});
