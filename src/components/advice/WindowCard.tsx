import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isForecastMissing } from '../../domain/advice/assessment';
import type { Assessment } from '../../domain/advice/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { AppText } from '../base/AppText';
import { Card, SectionTitle } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { Touchable } from '../base/Touchable';
import { DayTrack } from './DayTrack';
import { WindowSummary } from './WindowSummary';

const LINK_HIT_SLOP = 12;

type WindowCardProps = {
  title: string;
  day: Assessment;
  /** Shown beside the title. */
  control?: ReactNode;
  link?: { label: string; onPress: () => void };
};

export function WindowCard({ title, day, control, link }: WindowCardProps) {
  const { t } = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.touchLayer}>
        <Row wrap justify="space-between" style={styles.touchLayer}>
          <SectionTitle title={title} />
          {control}
        </Row>
        {day.window ? (
          <WindowSummary day={day} />
        ) : (
          <AppText variant="figure" color="textMuted" style={styles.noWindow}>
            {t(isForecastMissing(day) ? 'window.unknown' : 'window.none')}
          </AppText>
        )}
      </View>
      {link && (
        <Touchable {...link} hitSlop={LINK_HIT_SLOP} style={styles.touchLayer}>
          <Row gap={2}>
            <AppText variant="rowTitle" color="accent">
              {link.label}
            </AppText>
            <Icon name="ChevronRight" size={16} color="accent" strokeWidth={2.5} />
          </Row>
        </Touchable>
      )}
      <DayTrack day={day} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  // Above the later siblings, which would otherwise win the hit test inside a control's `hitSlop`.
  touchLayer: { zIndex: 1 },
  noWindow: { marginTop: 2 },
});
