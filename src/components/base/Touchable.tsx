import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

type TouchableProps = Omit<PressableProps, 'style' | 'role' | 'aria-label' | 'accessibilityLabel'> & {
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
};

/** Every control is built on this, so none lacks a role, a label or a pressed state. */
export function Touchable({ label, role = 'button', style, ...pressableProps }: TouchableProps) {
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, { opacity: pressed ? PRESSED_OPACITY : restingOpacity }]}
      {...pressableProps}
    />
  );
}
