import type { ReactNode } from 'react';
import { StyleSheet, Switch, View, type Role } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';
import type { IconName } from './icons';

const SWITCH_THUMB_COLOR = '#FFFFFF';

type RowContent = { icon: IconName; title: string; subtitle?: string };

type ListRowProps = RowContent & {
  /** Follows the title, and moves below it when the two do not fit on one line. */
  children?: ReactNode;
  /** Stays at the end of the row. */
  accessory?: ReactNode;
};

export function ListRow({ icon, title, subtitle, children, accessory }: ListRowProps) {
  return (
    <Row gap={12} style={styles.row}>
      <Icon name={icon} color="accent" />
      <Row wrap justify="space-between" style={styles.content}>
        <View style={styles.text}>
          <AppText variant="row">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </Row>
      {accessory}
    </Row>
  );
}

type PressableRowProps = RowContent & {
  onPress: () => void;
  value?: string;
  /** Replaces the label made of the title, subtitle and value. */
  label?: string;
  role?: Role;
  trailingIcon?: IconName | null;
  isExpanded?: boolean;
  isSelected?: boolean;
};

export function PressableRow(props: PressableRowProps) {
  const { onPress, value, label, role, isExpanded, isSelected, trailingIcon = 'ChevronRight', ...content } = props;
  const defaultLabel = [content.title, content.subtitle, value].filter(Boolean).join(', ');
  const accessory = trailingIcon && <Icon name={trailingIcon} size={18} color="textMuted" />;
  return (
    <Touchable
      label={label ?? defaultLabel}
      role={role}
      aria-expanded={isExpanded}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <ListRow {...content} accessory={accessory}>
        {value !== undefined && (
          <AppText variant="row" color={isExpanded ? 'accent' : 'textMuted'}>
            {value}
          </AppText>
        )}
      </ListRow>
    </Touchable>
  );
}

/** The whole row is the control; the native switch only shows its state. */
export function SwitchRow({
  value,
  onChange,
  ...content
}: RowContent & { value: boolean; onChange: (value: boolean) => void }) {
  const palette = usePalette();
  const trackColor = { true: palette.rainChanceBar, false: palette.rainFollowsBand };

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} trackColor={trackColor} thumbColor={SWITCH_THUMB_COLOR} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={toggleValue}
    >
      <ListRow {...content} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: 8 },
  content: { flex: 1 },
  text: { flexShrink: 1, maxWidth: '100%' },
  indicator: { pointerEvents: 'none' },
});
