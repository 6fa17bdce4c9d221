import { View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { ICONS, type IconName } from './icons';

type IconProps = { name: IconName; size?: number; color?: ColorName; strokeWidth?: number };

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, color = 'text', strokeWidth = 2 }: IconProps) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={usePalette()[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
