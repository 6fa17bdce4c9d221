import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/PaletteContext';
import { LAYOUT } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { playSelectionHaptic } from './haptics';

const HIT_SLOP = { top: 7, bottom: 7 };

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const selectedStyle = { backgroundColor: palette.selectedSegment, boxShadow: `0 1px 2px ${palette.shadow}` };

  function selectOption(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      gap={0}
      hitSlop={HIT_SLOP}
      style={[styles.track, { backgroundColor: palette.trackBackground }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityHint={label}
          aria-checked={option.value === value}
          hitSlop={HIT_SLOP}
          onPress={() => selectOption(option.value)}
          style={[styles.segment, option.value === value && selectedStyle]}
        >
          <AppText variant="label" color={option.value === value ? 'text' : 'textMuted'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 13, padding: 3, maxWidth: '100%' },
  segment: {
    minWidth: LAYOUT.touchTarget,
    borderRadius: 10,
    paddingVertical: 6,
    paddingHorizontal: 12,
    alignItems: 'center',
  },
});
