import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { getSky } from '../../components/advice/appearance';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { BackHeader, Screen } from '../../components/base/Screen';
import { Hero } from '../../components/scene/Hero';
import { useFormatter } from '../../i18n/FormatterContext';
import type { DaysStackParams } from '../../navigation/routes';
import { useAppState } from '../../state/StoreContext';
import { LAYOUT } from '../../theme/tokens';
import { DayAdvice } from '../common/DayAdvice';
import { ForecastNotices, ProviderCredit, StatusLine } from '../common/ForecastStatus';
import { MissingAdviceCard } from '../common/MissingAdviceCard';
import { getDayHeroProps } from '../common/getDayHeroProps';
import { usePullToRefresh } from '../common/usePullToRefresh';

const SKELETON_HEIGHTS = [24, 24];

export function DayDetailScreen({ route, navigation }: NativeStackScreenProps<DaysStackParams, 'DayDetail'>) {
  const { date } = route.params;
  const format = useFormatter();
  const { t } = format;
  const { advice } = useAppState();
  const refresh = usePullToRefresh();
  const isFocused = useIsFocused();
  const day = advice?.assessments.find((assessment) => assessment.date === date);
  const title = t('date.withWeekday', { weekday: format.formatWeekday(date), date: format.formatDate(date) });
  const header = <BackHeader title={title} onBack={navigation.goBack} />;

  if (!advice || !day) {
    return (
      <Screen isTab header={header} refresh={refresh}>
        {advice ? (
          <EmptyState icon="CalendarDays" tone="neutral" title={t('days.passed.title')} text={t('days.passed.text')}>
            <Button label={t('days.passed.action')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <MissingAdviceCard skeletonHeights={SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }

  const toolbar = (
    <>
      {header}
      <View style={styles.status}>
        <StatusLine />
      </View>
    </>
  );
  const hero = <Hero {...getDayHeroProps(format, advice, day)} isLive={isFocused} toolbar={toolbar} />;
  return (
    <Screen isTab sky={getSky(day)} hero={hero} refresh={refresh}>
      <ForecastNotices />
      <DayAdvice advice={advice} day={day} />
      <ProviderCredit />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: LAYOUT.textMargin, marginTop: -6 } });
