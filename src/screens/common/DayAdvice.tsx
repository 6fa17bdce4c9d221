import { useNavigation } from '@react-navigation/native';
import { AdviceCards } from '../../components/advice/AdviceCards';
import { findRecommendedDay } from '../../domain/advice/assessment';
import type { Assessment } from '../../domain/advice/types';
import { getDayRoute } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import type { Advice } from '../../state/appState';
import { updateSettings } from '../../state/settingsActions';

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
