import type { ReactNode } from 'react';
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

/** Keeps a card from dimming when a scroll starts on it. */
const PRESS_DELAY_MS = 80;

function Footnote({ icon, children }: { icon: IconName; children: ReactNode }) {
  return (
    <Row align="flex-start" style={styles.footnote}>
      <Icon name={icon} size={18} color="textMuted" />
      <View style={styles.grow}>{children}</View>
    </Row>
  );
}

type DayCardProps = { day: Assessment; recommended: WindowAssessment | undefined; onPress: () => void };

function OutlookFootnote({ day }: { day: WindowAssessment }) {
  const format = useFormatter();
  const truncation = describeTruncation(format, day);
  return (
    <Footnote icon={getOutlookIcon(day.outlook)}>
      <AppText variant="body" color="textMuted">
        {describeOutlookLead(format, day)} ·{' '}
        <AppText variant="notice">{describeOutlookFigures(format, day.outlook)}</AppText>
      </AppText>
      {truncation !== null && (
        <AppText variant="body" color="textMuted">
          {truncation}
        </AppText>
      )}
    </Footnote>
  );
}

function ReasonFootnote({ day, recommended }: Omit<DayCardProps, 'onPress'>) {
  const format = useFormatter();
  const [reason] = day.reasons;
  if (!reason) return null;
  return (
    <Footnote icon={getReasonIcon(reason)}>
      <AppText variant="body" color="textMuted">
        {describeReason({ format, day, recommended }, reason).text}
      </AppText>
    </Footnote>
  );
}

export function DayCard({ day, recommended, onPress }: DayCardProps) {
  const format = useFormatter();
  const { t } = format;
  const label = describeDayLabel(format, day);
  return (
    <Touchable
      label={describeDayCard(format, day)}
      accessibilityHint={t('days.openHint')}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={onPress}
    >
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
        {day.window ? <OutlookFootnote day={day} /> : <ReasonFootnote day={day} recommended={recommended} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  footnote: { marginTop: 3 },
  grow: { flex: 1 },
  name: { maxWidth: '100%' },
});
