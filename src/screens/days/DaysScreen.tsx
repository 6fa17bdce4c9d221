import { useNavigation } from '@react-navigation/native';
import { DayCard } from '../../components/advice/DayCard';
import { listQualityLegendItems } from '../../components/advice/qualityLegend';
import { Legend } from '../../components/base/Legend';
import { Notice } from '../../components/base/Notice';
import { Screen, ScreenTitle } from '../../components/base/Screen';
import { findRecommendedDay } from '../../domain/advice/assessment';
import type { Assessment } from '../../domain/advice/types';
import { useFormatter } from '../../i18n/FormatterContext';
import { describePlace } from '../../i18n/describeStatus';
import { getDayRoute } from '../../navigation/routes';
import { useAppState } from '../../state/StoreContext';
import { getActivePlace } from '../../state/appState';
import { ForecastNotices, ProviderCredit, StatusLine } from '../common/ForecastStatus';
import { MissingAdviceCard } from '../common/MissingAdviceCard';
import { usePullToRefresh } from '../common/usePullToRefresh';

const SKELETON_HEIGHTS = [40, 40, 40];

function DayCards({ assessments }: { assessments: Assessment[] }) {
  const navigation = useNavigation();
  const format = useFormatter();
  const recommended = findRecommendedDay(assessments);
  const qualityItems = listQualityLegendItems(
    format,
    assessments.flatMap((day) => day.bands),
  );
  return (
    <>
      {!recommended && <Notice icon="Info" tone="accent" text={format.t('days.noneRecommended')} />}
      {assessments.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          recommended={recommended}
          onPress={() => navigation.navigate('Tabs', getDayRoute(day.date))}
        />
      ))}
      <Legend items={[...qualityItems, { label: format.t('legend.rain'), color: 'rainChanceBar' }]} />
    </>
  );
}

export function DaysScreen() {
  const format = useFormatter();
  const { advice, places, settings } = useAppState();
  const refresh = usePullToRefresh();
  const subtitle = format.t(`days.subtitle.${settings.washMode}`, {
    place: describePlace(format, getActivePlace({ places })),
    duration: format.formatDuration(settings.durationMinByMode[settings.washMode]),
  });
  const title = (
    <ScreenTitle title={format.t('days.title')} subtitle={subtitle}>
      <StatusLine color="textMuted" />
    </ScreenTitle>
  );
  return (
    <Screen isTab hero={title} refresh={refresh}>
      <ForecastNotices />
      {advice ? (
        <DayCards assessments={advice.assessments} />
      ) : (
        <MissingAdviceCard skeletonHeights={SKELETON_HEIGHTS} />
      )}
      <ProviderCredit />
    </Screen>
  );
}
