import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../components/base/ListGroup';
import { PressableRow } from '../../components/base/ListRow';
import { Screen, ScreenTitle } from '../../components/base/Screen';
import type { Units } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import { StorageNotice } from '../common/StorageNotice';
import { AdsSection } from './AdsSection';
import { NotificationSection } from './NotificationSection';
import { SettingChoiceRow } from './SettingChoiceRow';
import { WashSection } from './WashSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const getUnitLabel = (unit: Units[keyof Units]) => t(`unit.${unit}`);
  return (
    <Screen isTab hero={<ScreenTitle title={t('settings.title')} />}>
      <StorageNotice />
      <WashSection />
      <NotificationSection />
      <ListGroup title={t('settings.units')}>
        <SettingChoiceRow
          icon="Thermometer"
          title={t('settings.temperature')}
          name="tempUnit"
          values={['C', 'F']}
          getLabel={getUnitLabel}
        />
        <SettingChoiceRow
          icon="Droplet"
          title={t('settings.rainfall')}
          name="rainUnit"
          values={['mm', 'in']}
          getLabel={getUnitLabel}
        />
        <SettingChoiceRow
          icon="Wind"
          title={t('settings.wind')}
          name="windUnit"
          values={['kph', 'mph']}
          getLabel={getUnitLabel}
        />
      </ListGroup>
      <AdsSection />
      <ListGroup>
        <PressableRow icon="Info" title={t('settings.about')} onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </Screen>
  );
}
