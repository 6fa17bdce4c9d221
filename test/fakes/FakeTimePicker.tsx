import { Button } from '../../src/components/base/Button';
import { Row } from '../../src/components/base/Row';
import { getMinuteOfDay, toClockTime } from '../../src/domain/localTime';
import type { TimePickerProps } from '../../src/services/timePicker';

const MINUTES_PER_DAY = 24 * 60;
const STEPS = [
  { label: '−1 h', deltaMin: -60 },
  { label: '−15 m', deltaMin: -15 },
  { label: '+15 m', deltaMin: 15 },
  { label: '+1 h', deltaMin: 60 },
];

/** Stands in for the native picker, which draws nothing in a browser or a test. */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps) {
  const changeBy = (deltaMin: number) => onChange(toClockTime(getMinuteOfDay(value) + deltaMin + MINUTES_PER_DAY));
  return (
    <Row wrap gap={4} justify="center" aria-label={accessibilityLabel}>
      {STEPS.map(({ label, deltaMin }) => (
        <Button key={label} isSecondary label={label} onPress={() => changeBy(deltaMin)} />
      ))}
    </Row>
  );
}
