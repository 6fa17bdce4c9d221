import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { WASH_MODE_ICONS } from '../../components/advice/appearance';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Row';
import { Touchable } from '../../components/base/Touchable';
import { playSelectionHaptic } from '../../components/base/haptics';
import { useFormatter } from '../../i18n/FormatterContext';
import { describePlace } from '../../i18n/describeStatus';
import { useAppState, useStore } from '../../state/StoreContext';
import { getActivePlace } from '../../state/appState';
import { updateSettings } from '../../state/settingsActions';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { StatusLine } from '../common/ForecastStatus';

const HIT_SLOP = 4;

function PlaceButton() {
  const navigation = useNavigation();
  const format = useFormatter();
  const { places } = useAppState();
  const place = getActivePlace({ places });
  const name = place ? describePlace(format, place) : format.t('today.noPlace');
  return (
    <Touchable
      label={format.t('today.changePlace', { place: name })}
      accessibilityHint={format.t('today.changePlaceHint')}
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('PlaceSearch')}
      style={styles.control}
    >
      <Icon name={places.device ? 'Locate' : 'MapPin'} size={18} strokeWidth={2.25} />
      <AppText variant="heading">{name}</AppText>
      <Icon name="ChevronDown" size={17} />
    </Touchable>
  );
}

function ModeSwitch() {
  const store = useStore();
  const palette = usePalette();
  const { t } = useFormatter();
  const { washMode } = useAppState().settings;
  const otherMode = washMode === 'home' ? 'carwash' : 'home';

  function switchMode() {
    playSelectionHaptic();
    void updateSettings(store, { washMode: otherMode });
  }

  return (
    <Touchable
      label={t('today.switchMode', { mode: t(`washMode.${washMode}`) })}
      accessibilityHint={t('today.switchModeHint', { mode: t(`washMode.${otherMode}`) })}
      hitSlop={HIT_SLOP}
      onPress={switchMode}
      style={[styles.control, styles.mode, { backgroundColor: palette.skyControl }]}
    >
      <Icon name={WASH_MODE_ICONS[washMode]} size={16} />
      <AppText variant="label">{t(`washMode.${washMode}`)}</AppText>
      <Icon name="ChevronsUpDown" size={14} />
    </Touchable>
  );
}

export function TodayToolbar() {
  return (
    <View style={styles.toolbar}>
      <Row wrap justify="space-between">
        <PlaceButton />
        <ModeSwitch />
      </Row>
      <View style={styles.status}>
        <StatusLine />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: LAYOUT.textMargin, paddingTop: 4 },
  control: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },

  mode: { borderRadius: 22, paddingHorizontal: 12, paddingVertical: 4 },
  status: { minHeight: 18 },
});
