import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { LAYOUT } from '../../theme/tokens';
import { AppText } from './AppText';

const OUTLINE_WIDTH = 2;

type CardProps = ViewProps & { title?: string; outlineColor?: ColorName };

export function Card({ title, outlineColor = 'surface', style, children, ...viewProps }: CardProps) {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette[outlineColor],
    boxShadow: `0 1px 3px ${palette.shadow}`,
  };
  return (
    <View style={[styles.card, colors, style]} {...viewProps}>
      {title !== undefined && <SectionTitle title={title} />}
      {children}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="textMuted">
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: LAYOUT.cardRadius,
    borderWidth: OUTLINE_WIDTH,
    paddingVertical: LAYOUT.cardPaddingVertical - OUTLINE_WIDTH,
    paddingHorizontal: LAYOUT.cardPaddingHorizontal - OUTLINE_WIDTH,
    gap: LAYOUT.gap,
  },
});
