import { Pressable, StyleSheet, Text, View } from 'react-native';
import { getMinuteOfDay, toClockTime } from '../../src/domain/localTime';
import type { TimePickerProps } from '../../src/services/timePicker';

const MINUTES_PER_DAY = 24 * 60;
const STEPS = [
  { label: '−1 h', deltaMin: -60 },
  { label: '−15 min', deltaMin: -15 },
  { label: '+15 min', deltaMin: 15 },
  { label: '+1 h', deltaMin: 60 },
];

/** Stands in for the native picker, which draws nothing in a browser or a test. */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  const changeBy = (deltaMin: number) => onChange(toClockTime(getMinuteOfDay(value) + deltaMin + MINUTES_PER_DAY));
  return (
    <View aria-label={accessibilityLabel} style={styles.row}>
      {STEPS.map(({ label, deltaMin }) => (
        <Pressable key={label} role="button" onPress={() => changeBy(deltaMin)} style={styles.button}>
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  button: {
    minHeight: 44,
    paddingHorizontal: 12,
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: '#526377',
  },
  label: { color: '#FFFFFF' },
});
