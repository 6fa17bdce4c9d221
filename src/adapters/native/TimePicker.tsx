import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { Platform, View } from 'react-native';
import { getInstantMs, getLocalClockTime } from '../../domain/localTime';
import type { TimePickerProps } from '../../services/timePicker';
import { getDeviceTimeZone } from './deviceLocale';

/** The native picker edits an instant. No zone changed its offset on this date, so every clock time exists on it once. */
const REFERENCE_DATE = '2024-01-15';

export function TimePicker({ value, accessibilityLabel, uses24HourClock, onChange, onClose }: TimePickerProps) {
  // Android's picker always displays the phone's zone, so both conversions use that zone.
  const timeZone = getDeviceTimeZone();
  const isDialog = Platform.OS === 'android';

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(getLocalClockTime(date.getTime(), timeZone));
    if (isDialog) onClose();
  }

  return (
    <View accessibilityLabel={accessibilityLabel}>
      <DateTimePicker
        mode="time"
        display={isDialog ? 'default' : 'spinner'}
        value={new Date(getInstantMs(REFERENCE_DATE, value, timeZone))}
        timeZoneName={timeZone}
        is24Hour={uses24HourClock}
        onValueChange={handleValueChange}
        onDismiss={onClose}
      />
    </View>
  );
}
