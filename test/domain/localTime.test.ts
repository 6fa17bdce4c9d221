import {
  addDays,
  countDaysBetween,
  getInstantMs,
  getLocalClockTime,
  getLocalDate,
  getMinuteOfDay,
  getStartOfDateMs,
  getUtcOffsetMin,
  getWeekdayIndex,
  HOUR_MS,
  isKnownTimeZone,
  toClockTime,
} from '../../src/domain/localTime';

describe.each([
  ['America/Los_Angeles', -420, '2026-05-12', '03:30'],
  ['Asia/Kolkata', 330, '2026-05-12', '16:00'],
  ['Asia/Kathmandu', 345, '2026-05-12', '16:15'],
  ['Pacific/Kiritimati', 840, '2026-05-13', '00:30'],
  ['Pacific/Pago_Pago', -660, '2026-05-11', '23:30'],
])('2026-05-12T10:30Z in %s', (timeZone, offsetMin, date, clockTime) => {
  const instantMs = Date.parse('2026-05-12T10:30Z');

  test(`is ${offsetMin} minutes east of UTC`, () => {
    expect(getUtcOffsetMin(instantMs, timeZone)).toBe(offsetMin);
  });

  test(`reads ${date} ${clockTime}`, () => {
    expect([getLocalDate(instantMs, timeZone), getLocalClockTime(instantMs, timeZone)]).toEqual([date, clockTime]);
  });

  test('is the instant of its local date and clock time', () => {
    expect(getInstantMs(date, clockTime, timeZone)).toBe(instantMs);
  });
});

describe('clock changes', () => {
  test('a skipped clock time moves forward', () => {
    expect(getInstantMs('2026-03-29', '02:30', 'Europe/Madrid')).toBe(Date.parse('2026-03-29T03:30+02:00'));
  });

  test('a repeated clock time is its first occurrence', () => {
    expect(getInstantMs('2026-10-25', '02:30', 'Europe/Madrid')).toBe(Date.parse('2026-10-25T02:30+02:00'));
  });

  test('a date whose midnight is skipped starts at 01:00', () => {
    expect(getStartOfDateMs('2026-09-06', 'America/Santiago')).toBe(Date.parse('2026-09-06T01:00-03:00'));
  });

  test.each([
    ['Europe/Madrid', '2026-03-29', 23],
    ['Europe/Madrid', '2026-10-25', 25],
    ['Australia/Lord_Howe', '2026-10-04', 23.5],
    ['America/Santiago', '2026-04-04', 25],
    ['Atlantic/Azores', '2026-10-25', 25],
  ])('in %s, %s lasts %d hours', (timeZone, date, hourCount) => {
    expect(getStartOfDateMs(addDays(date, 1), timeZone) - getStartOfDateMs(date, timeZone)).toBe(hourCount * HOUR_MS);
  });
});

describe('zone data', () => {
  test.each([
    ['America/Ciudad_Juarez', true],
    ['Mars/Olympus_Mons', false],
  ])('isKnownTimeZone(%s) is %s', (timeZone, expected) => {
    expect(isKnownTimeZone(timeZone)).toBe(expected);
  });

  test('an unknown zone throws instead of using the zone of the phone', () => {
    expect(() => getLocalDate(0, 'Mars/Olympus_Mons')).toThrow(RangeError);
  });
});

describe('dates and clock times', () => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  test('countDaysBetween counts calendar days', () => {
    expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
  });

  test('getWeekdayIndex is 0 on a Sunday', () => {
    expect(getWeekdayIndex('2026-05-17')).toBe(0);
  });

  test('getMinuteOfDay counts from midnight', () => {
    expect(getMinuteOfDay('19:05')).toBe(1145);
  });

  test('toClockTime pads both fields', () => {
    expect(toClockTime(65)).toBe('01:05');
  });
});
