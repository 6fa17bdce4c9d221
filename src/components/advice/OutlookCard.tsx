import { StyleSheet, View } from 'react-native';
import type { WindowAssessment } from '../../domain/advice/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeOutlookLead, describeTruncation } from '../../i18n/describeOutlook';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Card, SectionTitle } from '../base/Card';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { OutlookChart } from './OutlookChart';
import { getOutlookIcon, getRatingAppearance } from './appearance';

type FigureProps = { label: string; spokenValue: string; value: string | null; unit: string; prefix?: string };

/** Shows `spokenValue` when `value` is null. */
function Figure({ label, spokenValue, value, unit, prefix }: FigureProps) {
  const { t } = useFormatter();
  return (
    <View accessible aria-label={t('common.labelled', { label, value: spokenValue })} style={styles.figure}>
      {value === null ? (
        <AppText variant="figure" color="textMuted" style={styles.missingValue}>
          {spokenValue}
        </AppText>
      ) : (
        <Row wrap gap={unit === t('unit.percent') ? 0 : 3} align="baseline">
          {prefix !== undefined && <AppText variant="rowTitle">{prefix}</AppText>}
          <AppText variant="title">{value}</AppText>
          <AppText variant="rowTitle">{unit}</AppText>
        </Row>
      )}
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function OutlookCard({ title, day }: { title: string; day: WindowAssessment }) {
  const format = useFormatter();
  const { t } = format;
  const { outlook } = day;
  const names = format.getPrecipitationNames(outlook.isSnow);
  const rainfall = format.getRainFigure(outlook.totalMm);
  const truncation = describeTruncation(format, day);

  return (
    <Card style={styles.card}>
      <View>
        <Row wrap justify="space-between">
          <SectionTitle title={title} />
          <Badge label={t(`outlook.rating.${outlook.rating}`, names)} {...getRatingAppearance(outlook)} />
        </Row>
        <Row wrap gap={24} align="flex-start">
          <Figure
            label={t('outlook.peakChance', names)}
            spokenValue={format.formatPercent(outlook.peakChancePct)}
            value={outlook.peakChancePct === null ? null : String(Math.round(outlook.peakChancePct))}
            unit={t('unit.percent')}
          />
          <Figure
            label={t(outlook.isSnow ? 'outlook.total.snow' : 'outlook.total.rain')}
            spokenValue={format.formatRain(outlook.totalMm)}
            value={rainfall.value}
            unit={rainfall.unit}
            prefix={rainfall.isTrace ? t('unit.under') : undefined}
          />
        </Row>
      </View>
      <OutlookChart day={day} />
      {outlook.rating !== 'dry' && (
        <Row accessible align="flex-start">
          <Icon name={getOutlookIcon(outlook)} size={18} color="textMuted" />
          <View style={styles.note}>
            <AppText variant="notice">{describeOutlookLead(format, day)}</AppText>
            {truncation !== null && (
              <AppText variant="body" color="textMuted">
                {truncation}
              </AppText>
            )}
          </View>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  figure: { minWidth: '34%', maxWidth: '100%' },
  missingValue: { paddingVertical: 3 },
  note: { flex: 1 },
});
