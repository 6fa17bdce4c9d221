import { StyleSheet, View } from 'react-native';
import type { Assessment, WindowAssessment } from '../../domain/advice/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeDayCard, describeOutlookFigures } from '../../i18n/describeDayCard';
import { describeOutlookLead, describeTruncation } from '../../i18n/describeOutlook';
import { describeReason } from '../../i18n/describeReason';
import { describeDayLabel } from '../../i18n/describeVerdict';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { Touchable } from '../base/Touchable';
import type { IconName } from '../base/icons';
import { DayTrack } from './DayTrack';
import { WindowSummary } from './WindowSummary';
import { getOutlookIcon, getReasonIcon, VERDICT_APPEARANCE } from './appearance';

function Footnote({ icon, lines }: { icon: IconName; lines: (string | null)[] }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="textMuted" />
      <View style={styles.grow}>
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="body" color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

type DayCardProps = { day: Assessment; recommended: WindowAssessment | undefined; onPress: () => void };

function DayFootnote({ day, recommended }: Omit<DayCardProps, 'onPress'>) {
  const format = useFormatter();
  if (day.window) {
    const outlook = `${describeOutlookLead(format, day)} · ${describeOutlookFigures(format, day.outlook)}`;
    return <Footnote icon={getOutlookIcon(day.outlook)} lines={[outlook, describeTruncation(format, day)]} />;
  }
  const [reason] = day.reasons;
  if (!reason) return null;
  return <Footnote icon={getReasonIcon(reason)} lines={[describeReason({ format, day, recommended }, reason).text]} />;
}

export function DayCard({ day, recommended, onPress }: DayCardProps) {
  const format = useFormatter();
  const { t } = format;
  const label = describeDayLabel(format, day);
  return (
    <Touchable label={describeDayCard(format, day)} accessibilityHint={t('days.openHint')} onPress={onPress}>
      <Card outlineColor={day.recommended ? 'good' : undefined} style={styles.card}>
        {day.recommended && (
          <Row gap={6}>
            <Icon name="Sparkles" size={15} color="good" />
            <AppText variant="label" color="good">
              {t('days.recommended')}
            </AppText>
          </Row>
        )}
        <Row gap={4}>
          <Row wrap justify="space-between" style={styles.grow}>
            <Row wrap align="baseline" style={styles.name}>
              <AppText variant="heading">{format.formatDayName(day.date)}</AppText>
              <AppText variant="caption" color="textMuted">
                {format.formatDate(day.date)}
              </AppText>
            </Row>
            <Badge label={label.text} {...VERDICT_APPEARANCE[label.verdict]} />
          </Row>
          <Icon name="ChevronRight" size={18} color="textMuted" />
        </Row>
        {day.window ? (
          <WindowSummary isCompact day={day} />
        ) : (
          <AppText variant="heading" color="textMuted">
            {t(label.verdict === 'no_forecast' ? 'window.unknown' : 'window.none')}
          </AppText>
        )}
        <DayTrack day={day} />
        <DayFootnote day={day} recommended={recommended} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  grow: { flex: 1 },
  name: { maxWidth: '100%' },
});
