import { useIsFocused } from '@react-navigation/native';
import { RinseNote } from '../../components/advice/RinseNote';
import { getSky } from '../../components/advice/appearance';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Screen } from '../../components/base/Screen';
import { SkeletonCards } from '../../components/base/Skeleton';
import { Hero } from '../../components/scene/Hero';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState } from '../../state/StoreContext';
import { DayAdvice } from '../common/DayAdvice';
import { ForecastNotices, ProviderCredit } from '../common/ForecastStatus';
import { getDayHeroProps } from '../common/getDayHeroProps';
import { useMissingAdvice } from '../common/useMissingAdvice';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { AdBanner } from './AdBanner';
import { LocationNotice } from './LocationNotice';
import { TodayToolbar } from './TodayToolbar';

const SKELETON_HEIGHTS = [24, 24];

export function TodayScreen() {
  const format = useFormatter();
  const { advice } = useAppState();
  const missingAdvice = useMissingAdvice();
  const refresh = usePullToRefresh();
  const isFocused = useIsFocused();
  const today = advice?.assessments[0];

  const placeholderHeroProps = {
    headline: missingAdvice?.title ?? format.t('status.loadingTitle'),
    summary: missingAdvice?.text ?? format.t('status.loadingText'),
    scene: 'cloudy' as const,
  };
  const heroProps = today ? getDayHeroProps(format, advice, today) : placeholderHeroProps;
  const placeholder = missingAdvice ? (
    <Card>
      <Button {...missingAdvice.action} />
    </Card>
  ) : (
    <SkeletonCards bodyHeights={SKELETON_HEIGHTS} />
  );

  return (
    <Screen
      isTab
      sky={today ? getSky(today) : 'not_today'}
      hero={<Hero {...heroProps} isLive={isFocused} toolbar={<TodayToolbar />} />}
      footer={<AdBanner />}
      refresh={refresh}
    >
      <LocationNotice />
      <ForecastNotices />
      {today ? <DayAdvice advice={advice} day={today} /> : placeholder}
      <RinseNote />
      <ProviderCredit />
    </Screen>
  );
}
