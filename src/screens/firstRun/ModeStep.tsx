import { useNavigation } from '@react-navigation/native';
import { WASH_MODE_ICONS } from '../../components/advice/appearance';
import { playSelectionHaptic } from '../../components/base/haptics';
import { WASH_MODES, type WashMode } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { updateSettings } from '../../state/settingsActions';
import { ChoiceCard } from './ChoiceCard';
import { StepLayout } from './StepLayout';

export function ModeStep() {
  const store = useStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { settings } = useAppState();
  const action = { label: t('firstRun.mode.action'), onPress: () => navigation.navigate('FirstRunLocation') };

  function selectMode(washMode: WashMode) {
    playSelectionHaptic();
    void updateSettings(store, { washMode });
  }

  return (
    <StepLayout step="mode" scene="partlyCloudy" action={action}>
      {WASH_MODES.map((washMode) => (
        <ChoiceCard
          key={washMode}
          icon={WASH_MODE_ICONS[washMode]}
          title={t(`firstRun.mode.${washMode}.title`)}
          text={t(`firstRun.mode.${washMode}.text`)}
          isSelected={washMode === settings.washMode}
          onPress={() => selectMode(washMode)}
        />
      ))}
    </StepLayout>
  );
}
