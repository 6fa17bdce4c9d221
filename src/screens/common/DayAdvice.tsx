import { useNavigation } from '@react-navigation/native';
import { AdviceCards } from '../../components/advice/AdviceCards';
import { getScene } from '../../components/advice/appearance';
import { findRecommendedDay } from '../../domain/advice/assessment';
import type { Assessment } from '../../domain/advice/types';
import { describeSummary } from '../../i18n/describeSummary';
import { describeHeadline } from '../../i18n/describeVerdict';
import type { Formatter } from '../../i18n/formatter';
import { getDayRoute } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import type { Advice } from '../../state/appState';
import { updateSettings } from '../../state/settingsActions';

export function getDayHeroProps(format: Formatter, advice: Advice, day: Assessment) {
  return {
    headline: describeHeadline(format, day),
    summary: describeSummary(format, day, findRecommendedDay(advice.assessments)),
    scene: getScene(day),
  };
}

/** The advice cards of one day, connected to the store and the navigator. */
export function DayAdvice({ advice, day }: { advice: Advice; day: Assessment }) {
  const store = useStore();
  const navigation = useNavigation();
  return (
    <AdviceCards
      day={day}
      recommended={findRecommendedDay(advice.assessments)}
      settings={advice.settings}
      onChangeStrategy={(strategy) => void updateSettings(store, { strategy })}
      onOpenDay={(date) => navigation.navigate('Tabs', getDayRoute(date))}
    />
  );
}
