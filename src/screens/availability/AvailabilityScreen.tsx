import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { ListGroup } from '../../components/base/ListGroup';
import { SwitchRow } from '../../components/base/ListRow';
import { BackHeader, Screen } from '../../components/base/Screen';
import { getAdviceSettings } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppState, useStore } from '../../state/StoreContext';
import { updateSettings } from '../../state/settingsActions';
import { StorageNotice } from '../common/StorageNotice';
import { RangeEditor } from './RangeEditor';

const DAY_GROUPS = ['weekday', 'weekend'] as const;

export function AvailabilityScreen() {
  const store = useStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { availability, durationMin } = getAdviceSettings(useAppState().settings);
  return (
    <Screen header={<BackHeader title={t('availability.title')} onBack={navigation.goBack} />}>
      <AppText variant="body" color="textMuted" style={styles.intro}>
        {t('availability.intro')}
      </AppText>
      <StorageNotice />
      <ListGroup>
        <SwitchRow
          icon="CalendarClock"
          title={t('availability.toggle')}
          subtitle={t(availability ? 'availability.toggleOn' : 'availability.toggleOff')}
          value={availability !== null}
          onChange={(isAvailabilityEnabled) => void updateSettings(store, { isAvailabilityEnabled })}
        />
      </ListGroup>
      {availability &&
        DAY_GROUPS.map((group) => (
          <RangeEditor
            key={group}
            title={t(`availability.${group}`)}
            savedRange={availability[group]}
            durationMin={durationMin}
            onSave={(range) => void updateSettings(store, { availability: { ...availability, [group]: range } })}
          />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: 4 } });
