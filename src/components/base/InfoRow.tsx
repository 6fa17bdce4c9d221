import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { TONES } from '../../theme/tones';
import { AppText } from './AppText';
import type { Appearance } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';

export function IconTile({ icon, tone, size = 38 }: Appearance & { size?: number }) {
  const { foreground, background } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: usePalette()[background] };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} color={foreground} size={Math.round(size / 2)} />
    </View>
  );
}

/** An icon, a statement and its explanation, which a screen reader reads as one item. */
export function InfoRow({ title, text, icon, tone }: Appearance & { title: string; text: string }) {
  return (
    <Row accessible gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="body" color="textMuted">
          {text}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
});
