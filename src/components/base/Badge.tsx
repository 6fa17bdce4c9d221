import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { TONES, type Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import type { IconName } from './icons';

export type Appearance = { icon: IconName; tone: Tone };

export function Badge({ label, icon, tone }: Appearance & { label: string }) {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} size={14} color={foreground} strokeWidth={2.5} />
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 16, paddingVertical: 3, paddingLeft: 9, paddingRight: 11, flexShrink: 1, maxWidth: '100%' },
});
