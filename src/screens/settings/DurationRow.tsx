import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/base/Button';
import { ListRow } from '../../components/base/ListRow';
import { Row } from '../../components/base/Row';
import { playSelectionHaptic } from '../../components/base/haptics';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { DURATION_LIMITS } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { changeDuration } from '../../state/settingsActions';

export function DurationRow() {
  const store = useStore();
  const isFocused = useIsFocused();
  const { t, formatDuration } = useFormatter();
  const { washMode, durationMinByMode } = useAppState().settings;
  const durationMin = durationMinByMode[washMode];
  const { minimumMin, maximumMin, stepMin } = DURATION_LIMITS;
  useAnnouncement(formatDuration(durationMin), isFocused);

  function stepDuration(deltaMin: number) {
    playSelectionHaptic();
    void changeDuration(store, deltaMin);
  }

  return (
    <ListRow icon="Timer" title={t('settings.duration')}>
      <Row gap={0} style={styles.stepper}>
        <IconButton
          icon="Minus"
          label={t('settings.shorter')}
          disabled={durationMin <= minimumMin}
          onPress={() => stepDuration(-stepMin)}
        />
        <AppText variant="row" style={styles.value}>
          {formatDuration(durationMin)}
        </AppText>
        <IconButton
          icon="Plus"
          label={t('settings.longer')}
          disabled={durationMin >= maximumMin}
          onPress={() => stepDuration(stepMin)}
        />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -3, marginRight: -4 },
  value: { minWidth: 66, textAlign: 'center' },
});
