import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { selectDeviceLocation } from '../../state/placeSelection';
import { ChoiceCard } from './ChoiceCard';
import { StepLayout } from './StepLayout';

export function LocationStep() {
  const store = useStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  const isLocating = useAppState().locationStatus === 'locating';
  const openSearch = () => navigation.navigate('PlaceSearch');

  async function locateDevice() {
    const outcome = await selectDeviceLocation(store);
    const hasFailed = outcome === 'denied' || outcome === 'unavailable';
    if (hasFailed && navigation.isFocused()) openSearch();
  }

  return (
    <StepLayout step="location" scene="good">
      <ChoiceCard
        icon="Locate"
        title={t('firstRun.location.device.title')}
        text={t(isLocating ? 'location.locating' : 'firstRun.location.device.text')}
        isBusy={isLocating}
        onPress={() => void locateDevice()}
      />
      <ChoiceCard
        icon="Search"
        title={t('firstRun.location.search.title')}
        text={t('firstRun.location.search.text')}
        onPress={openSearch}
      />
    </StepLayout>
  );
}
