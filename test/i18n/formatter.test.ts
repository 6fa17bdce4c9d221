import { describeTimeZone } from '../../src/i18n/describeStatus';
import { US_LOCALE } from '../fakes/fakeServices';
import { parseLocalTime } from '../fixtures/buildForecast';
import { createTestFormatter, normalizeSpaces } from '../support/createTestFormatter';

const metric = createTestFormatter();
const imperial = createTestFormatter(US_LOCALE);

test.each([
  [-0.4, '0 °C', '31 °F'],
  [-17.9, '−18 °C', '0 °F'],
  [31, '31 °C', '88 °F'],
])('%d °C reads %s or %s', (tempC, expectedMetric, expectedImperial) => {
  expect([metric, imperial].map((format) => normalizeSpaces(format.formatTemperature(tempC)))).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test.each([
  [0, '0 mm', '0 in'],
  [0.01, 'under 0.1 mm', 'under 0.01 in'],
  [0.1, '0.1 mm', 'under 0.01 in'],
  [25.4, '25.4 mm', '1 in'],
])('%d mm reads %s or %s', (precipMm, expectedMetric, expectedImperial) => {
  expect([metric, imperial].map((format) => normalizeSpaces(format.formatRain(precipMm)))).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test('a missing chance reads "not given"', () => {
  expect(metric.formatPercent(null)).toBe('not given');
});

test.each([
  ['16:00', '17:00', '4:00–5:00 PM'],
  ['11:30', '12:30', '11:30 AM–12:30 PM'],
  ['23:00', '00:00', '11:00 PM–12:00 AM'],
])('%s to %s reads %s on a 12-hour clock', (start, end, expectedText) => {
  expect(normalizeSpaces(imperial.formatClockRange({ start, end }))).toBe(expectedText);
});

test.each([
  ['16:00', '16:00 today'],
  ['+1 00:00', '00:00 on Wednesday'],
  ['+1 05:00', '05:00 tomorrow'],
  ['+2 05:00', '05:00 on Thursday'],
])('%s reads %s', (localTime, expectedText) => {
  expect(metric.formatTimeAndDay(parseLocalTime(localTime))).toBe(expectedText);
});

test.each([
  ['Asia/Kolkata', 'Times are in Kolkata time (UTC+5:30)'],
  ['Australia/Brisbane', 'Times are in Brisbane time (UTC+10)'],
  ['Atlantic/Reykjavik', 'Times are in Reykjavik time (UTC+0)'],
  ['Europe/Lisbon', null],
])('a phone in London describes %s as %s', (timeZone, expectedText) => {
  expect(describeTimeZone(metric, timeZone, 'Europe/London')).toBe(expectedText);
});
