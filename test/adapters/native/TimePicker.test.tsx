import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { getCalendars, type Calendar } from 'expo-localization';
import moment from 'moment-timezone';
import { Platform } from 'react-native';
import { TimePicker } from '../../../src/adapters/native/TimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const onChange = jest.fn();
const onClose = jest.fn();
const isAndroid = Platform.OS === 'android';

async function renderPicker({ value = '19:00', timeZone = 'Europe/Madrid', uses24HourClock = true } = {}) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
  await render(<TimePicker {...{ value, uses24HourClock, onChange, onClose }} accessibilityLabel="Time" />);
  const [props] = jest.mocked(DateTimePicker).mock.lastCall!;
  const displayedTime = moment.tz(props.value, timeZone);

  /** Sets the hour and minute on the displayed date in the phone's zone, as the native pickers do. */
  function selectTime(hour: number, minute: number) {
    const date = displayedTime.clone().set({ hour, minute }).toDate();
    props.onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
  }

  return { props, displayedTime, selectTime };
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'])('in %s', (timeZone) => {
  test('the picker displays the value', async () => {
    const { displayedTime } = await renderPicker({ value: '00:05', timeZone });

    expect(displayedTime.format('HH:mm')).toBe('00:05');
  });

  test('the selected time is reported as HH:mm', async () => {
    (await renderPicker({ timeZone })).selectTime(7, 5);

    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});

test('a time that a clock change skips today can be selected', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-29T10:00:00Z'));

  (await renderPicker({ timeZone: 'Europe/Madrid' })).selectTime(2, 30);

  expect(onChange).toHaveBeenCalledWith('02:30');
});

test('no zone changes its offset on the date that the picker edits', async () => {
  const date = (await renderPicker()).displayedTime.format('YYYY-MM-DD');

  const changingZones = moment.tz.names().filter((timeZone) => {
    const startOfDate = moment.tz(date, timeZone);
    return startOfDate.clone().add(1, 'day').diff(startOfDate, 'minutes') !== 24 * 60;
  });

  expect(changingZones).toEqual([]);
});

test('a selection closes the Android dialog and leaves the iOS picker open', async () => {
  (await renderPicker()).selectTime(20, 0);

  expect(onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('dismissing the dialog closes it', async () => {
  (await renderPicker()).props.onDismiss!();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the picker uses the requested clock format', async () => {
  expect((await renderPicker({ uses24HourClock: false })).props.is24Hour).toBe(false);
});
