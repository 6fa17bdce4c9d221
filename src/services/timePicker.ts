/** Props of the phone's time picker, which is open while it is mounted: inline on iOS, a dialog on Android. */
export type TimePickerProps = {
  /** HH:mm. */
  value: string;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  /** Called when a dialog closes, after `onChange` if it was confirmed. An inline picker never calls it. */
  onClose: () => void;
};
