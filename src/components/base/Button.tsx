import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorName } from '../../theme/colors';
import { LAYOUT } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { IconName } from './icons';

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSecondary?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({ label, onPress, icon, isSecondary = false, isBusy = false }: ButtonProps) {
  const palette = usePalette();
  const color = isSecondary ? 'accent' : 'onAccent';
  const backgroundColor = isSecondary ? palette.accentBackground : palette.accent;
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {isBusy ? <ActivityIndicator color={palette[color]} /> : icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

type IconButtonProps = { label: string; icon: IconName; onPress: () => void; disabled?: boolean; isPlain?: boolean };

export function IconButton({ label, icon, onPress, disabled, isPlain = false }: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={styles.iconTarget}>
      <View style={[styles.iconCircle, !isPlain && { backgroundColor: palette.accentBackground }]}>
        <Icon name={icon} color={isPlain ? 'text' : 'accent'} size={isPlain ? 24 : 18} strokeWidth={2.25} />
      </View>
    </Touchable>
  );
}

const TEXT_BUTTON_HIT_SLOP = 13;

type TextButtonProps = { label: string; onPress: () => void; color?: ColorName; isLink?: boolean };

export function TextButton({ label, onPress, color = 'accent', isLink = false }: TextButtonProps) {
  return (
    <Touchable
      label={label}
      role={isLink ? 'link' : 'button'}
      onPress={onPress}
      hitSlop={TEXT_BUTTON_HIT_SLOP}
      style={styles.textButton}
    >
      <AppText variant={isLink ? 'caption' : 'label'} color={color} style={styles.underline}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.buttonHeight,
    borderRadius: 18,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { textAlign: 'center' },
  iconTarget: { width: LAYOUT.touchTarget, height: LAYOUT.touchTarget, alignItems: 'center', justifyContent: 'center' },
  iconCircle: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  textButton: { maxWidth: '100%' },
  underline: { textDecorationLine: 'underline' },
});
