import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/base/Notice';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState } from '../../state/StoreContext';
import { getActivePlace } from '../../state/appState';

/** Says which place is shown when the device location is selected but not available. */
export function LocationNotice() {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { places, settings, locationStatus } = useAppState();
  const place = getActivePlace({ places });
  if (!place || !settings.useDeviceLocation || (locationStatus !== 'denied' && locationStatus !== 'unavailable'))
    return null;
  const text = t(`location.${locationStatus}WithPlace`, { place: place.label || t('location.lastKnown') });
  const action = { label: t('location.change'), onPress: () => navigation.navigate('PlaceSearch') };
  return <Notice icon="LocateOff" tone="accent" text={text} action={action} />;
}
