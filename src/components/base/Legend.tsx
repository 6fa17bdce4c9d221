import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { Row } from './Row';

export type LegendItem = { label: string; color: ColorName; shape?: 'line' | 'outlined' | 'dashed' };

/** Hidden from screen readers, which get each chart's spoken form instead. */
export function Legend({ items }: { items: LegendItem[] }) {
  const palette = usePalette();
  return (
    <Row aria-hidden wrap gap={14} justify="center">
      {items.map(({ label, color, shape }) => (
        <Row key={label} gap={5}>
          <View
            style={[
              styles.swatch,
              shape && styles[shape],
              { backgroundColor: palette[color], borderColor: palette.rainFollowsBand },
            ]}
          />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 11, height: 11, borderRadius: 3.5 },
  line: { width: 14, height: 3 },
  outlined: { borderWidth: 1 },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
});
