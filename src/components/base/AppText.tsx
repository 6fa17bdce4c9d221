import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { TYPOGRAPHY } from '../../theme/tokens';

type AppTextProps = TextProps & { variant: keyof typeof TYPOGRAPHY; color?: ColorName };

export function AppText({ variant, color = 'text', style, ...textProps }: AppTextProps) {
  const { maxScale, ...font } = TYPOGRAPHY[variant];
  const colorStyle = { color: usePalette()[color], flexShrink: 1 };
  return <Text maxFontSizeMultiplier={maxScale} style={[font, colorStyle, style]} {...textProps} />;
}
