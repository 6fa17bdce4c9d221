import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../../components/base/ListGroup';
import { PressableRow } from '../../components/base/ListRow';
import { getAdviceSettings, validateTimeRange, WASH_MODES } from '../../domain/settings';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Formatter } from '../../i18n/formatter';
import { useAppState } from '../../state/StoreContext';
import type { AppState } from '../../state/appState';
import { DurationRow } from './DurationRow';
import { SettingChoiceRow } from './SettingChoiceRow';

function describeLocation({ t }: Formatter, { device, saved }: AppState['places']): string {
  if (device) return device.label ? t('settings.nearPlace', { place: device.label }) : t('common.currentLocation');
  return saved?.label ?? t('settings.noPlace');
}

export function WashSection() {
  const navigation = useNavigation();
  const format = useFormatter();
  const { t } = format;
  const { settings, places } = useAppState();
  const { availability, durationMin } = getAdviceSettings(settings);
  const hasShortRange = Object.values(availability ?? {}).some((range) => validateTimeRange(range, durationMin));
  return (
    <ListGroup title={t('settings.wash')}>
      <SettingChoiceRow
        icon="CarFront"
        title={t('settings.mode')}
        name="washMode"
        values={WASH_MODES}
        getLabel={(mode) => t(`washMode.${mode}`)}
      />
      <DurationRow />
      <PressableRow
        icon="Clock"
        title={t('settings.availability')}
        subtitle={hasShortRange ? t('availability.tooShortForWash') : undefined}
        value={t(availability ? 'settings.setHours' : 'settings.anyTime')}
        onPress={() => navigation.navigate('Availability')}
      />
      <PressableRow
        icon={places.device ? 'Locate' : 'MapPin'}
        title={t('settings.location')}
        value={describeLocation(format, places)}
        onPress={() => navigation.navigate('PlaceSearch')}
      />
    </ListGroup>
  );
}
