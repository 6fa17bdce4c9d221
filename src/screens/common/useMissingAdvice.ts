import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../components/base/icons';
import { useFormatter } from '../../i18n/FormatterContext';
import { describeLastChecked } from '../../i18n/describeStatus';
import { joinSentences } from '../../i18n/formatter';
import { useAppState, useStore } from '../../state/StoreContext';
import { getActivePlace } from '../../state/appState';
import { refreshForecast } from '../../state/forecastRefresh';

type MissingAdvice = {
  title: string;
  text: string;
  icon: IconName;
  action: { label: string; icon: IconName; isBusy: boolean; onPress: () => void };
};

/** Why there is no advice and what to do about it; null while the first forecast is loading. */
export function useMissingAdvice(): MissingAdvice | null {
  const store = useStore();
  const navigation = useNavigation();
  const format = useFormatter();
  const { t } = format;
  const { places, forecastCache, isRefreshing, refreshFailure, locationStatus } = useAppState();
  const place = getActivePlace({ places });

  if (!place) {
    const onPress = () => navigation.navigate('PlaceSearch');
    return {
      title: t('unavailable.noPlace'),
      text: t(locationStatus === 'denied' ? 'unavailable.noPlaceText' : 'unavailable.noPositionText'),
      icon: 'LocateOff',
      action: { label: t('unavailable.searchAction'), icon: 'Search', isBusy: false, onPress },
    };
  }
  if (isRefreshing && !refreshFailure) return null;

  const expired = forecastCache.expired?.placeId === place.id ? forecastCache.expired : null;
  const lastChecked = expired && `${describeLastChecked(format, expired.fetchedAt, true)}.`;
  const onPress = () => void refreshForecast(store);
  return {
    title: t(expired ? 'unavailable.expired' : 'unavailable.noForecast'),
    text: joinSentences(lastChecked, t(`unavailable.${refreshFailure ?? 'idle'}`)),
    icon: refreshFailure === 'offline' ? 'WifiOff' : 'Cloud',
    action: { label: t('common.tryAgain'), icon: 'RefreshCw', isBusy: isRefreshing, onPress },
  };
}
