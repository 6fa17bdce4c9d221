// The forecast's age, source and problems, which every screen with advice shows.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { TextButton } from '../../components/base/Button';
import { Notice } from '../../components/base/Notice';
import { Row } from '../../components/base/Row';
import { FORECAST_AGE_LIMITS, isStale } from '../../domain/forecastAge';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeLastChecked, describeTimeZone } from '../../i18n/describeStatus';
import { useAppState, useStore } from '../../state/StoreContext';
import { refreshForecast } from '../../state/forecastRefresh';
import { StorageNotice } from './StorageNotice';
import { openLink } from './links';

function useRetryAction() {
  const store = useStore();
  return { label: useFormatter().t('common.retry'), onPress: () => void refreshForecast(store) };
}

/** The offline badge, the last-checked time and, when it differs from the phone's, the time zone. */
export function StatusLine({ color = 'text' }: { color?: 'text' | 'textMuted' }) {
  const format = useFormatter();
  const { t } = format;
  const retryAction = useRetryAction();
  const { advice, refreshFailure, isRefreshing, locale } = useAppState();
  const isOffline = refreshFailure === 'offline';
  const zoneText = advice && describeTimeZone(format, advice.place.tz, locale.timeZone);
  return (
    <Row wrap style={isOffline && styles.offline}>
      {isOffline && <Badge label={t('status.offline')} icon="WifiOff" tone="workable" />}
      {advice && (
        <AppText variant="caption" color={color}>
          {describeLastChecked(format, advice.forecast.fetchedAt, isOffline)}
          {isRefreshing && ` · ${t('status.updating')}`}
        </AppText>
      )}
      {!advice && isRefreshing && (
        <AppText variant="caption" color={color}>
          {t('status.loading')}
        </AppText>
      )}
      {advice && isOffline && !isRefreshing && <TextButton {...retryAction} color="text" />}
      {zoneText !== null && (
        <AppText variant="caption" color={color} style={styles.fullLine}>
          {zoneText}
        </AppText>
      )}
    </Row>
  );
}

export function ForecastNotices() {
  const { t } = useFormatter();
  const retryAction = useRetryAction();
  const { advice, refreshFailure, isRefreshing, nowMs } = useAppState();
  const hasError = advice !== null && refreshFailure !== null && refreshFailure !== 'offline';
  const staleText = t('status.staleNotice', { hours: FORECAST_AGE_LIMITS.staleAfterHours });
  return (
    <>
      {hasError && (
        <Notice
          icon="TriangleAlert"
          tone="workable"
          text={t('status.errorNotice')}
          action={isRefreshing ? undefined : retryAction}
        />
      )}
      {advice && isStale(advice.forecast, nowMs) && <Notice icon="Clock" tone="workable" text={staleText} />}
      <StorageNotice />
    </>
  );
}

export function ProviderCredit() {
  const { t } = useFormatter();
  const source = useAppState().advice?.forecast.source;
  if (!source) return null;
  return (
    <View style={styles.credit}>
      <Row wrap gap={4} justify="center">
        <AppText variant="caption" color="textMuted" style={styles.centered}>
          {t(`status.credit.${source}.prefix`)}
        </AppText>
        <TextButton
          isLink
          label={t(`status.credit.${source}.link`)}
          onPress={() => openLink(source === 'primary' ? 'weatherApi' : 'creativeCommons')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  offline: { paddingTop: 8 },
  fullLine: { width: '100%' },
  credit: { paddingVertical: 2 },
  centered: { textAlign: 'center' },
});
