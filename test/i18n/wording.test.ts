import { assessDays } from '../../src/domain/advice/assessDays';
import { findRecommendedDay } from '../../src/domain/advice/assessment';
import { buildTimeline } from '../../src/domain/timeline';
import { describeReason } from '../../src/i18n/describeReason';
import { describeSummary } from '../../src/i18n/describeSummary';
import { describeHourStatus, describeTimeline } from '../../src/i18n/describeTimeline';
import { describeConflict, describeDayLabel } from '../../src/i18n/describeVerdict';
import { describeWindow } from '../../src/i18n/describeWindow';
import { buildAdviceInput, HOT_SUN, RAIN } from '../support/assessForecast';
import { createTestFormatter, normalizeSpaces } from '../support/createTestFormatter';

function describeToday(options) {
  const input = buildAdviceInput(options);
  const format = createTestFormatter({ nowMs: input.now.getTime() });
  const days = assessDays(input);
  const [day] = days;
  const recommended = findRecommendedDay(days);
  const timeline = buildTimeline(input, days);
  return {
    label: describeDayLabel(format, day).text,
    summary: normalizeSpaces(describeSummary(format, day, recommended)),
    conflict: describeConflict(format, day),
    caption: day.window && describeWindow(format, day).caption,
    fixes: day.reasons.map((reason) => normalizeSpaces(describeReason({ format, day, recommended }, reason).fix)),
    timelineSummary: describeTimeline(format, timeline),
    hourTexts: timeline.hours.map((hour) => describeHourStatus(format, hour).text),
  };
}

test('without a current window, the conflict line names the window’s time', () => {
  expect(describeToday({ now: '05:00', overrides: { '14:00': RAIN } }).conflict).toBe(
    'Fine at 07:00, but rain follows.',
  );
});

test('a day that rain rules out does not also say to wait for sunrise', () => {
  expect(describeToday({ now: '05:00', overrides: { '14:00': RAIN } }).fixes).toEqual([
    'It would undo a wash. Wash tomorrow from 07:00.',
  ]);
});

test('the text says snow where snow gives the larger chance', () => {
  expect(describeToday({ overrides: { '14:00': { snowChancePct: 80 } } }).summary).toMatch(
    /^Snow arrives around 14:00/,
  );
});

test('two blockers that share a day are both named', () => {
  const overrides = { '00:00..16:00': RAIN, '16:00..20:00': { gustKph: 60 } };

  expect(describeToday({ overrides }).summary).toMatch(/^Rain and wind leave no time for a wash/);
});

test('a hot car-wash day is not called mild', () => {
  expect(describeToday({ washMode: 'carwash', defaults: { tempC: 38 } }).summary).toMatch(/^Fine for a wash/);
});

test('heat that lasts until sunset is fixed by shade or the next morning', () => {
  expect(describeToday({ overrides: { '09:00..20:00': HOT_SUN } }).fixes[0]).toMatch(
    /Wash in shade or the next morning\.$/,
  );
});

test('extreme heat names the cooler time and not shade', () => {
  expect(describeToday({ overrides: { '09:00..17:00': { tempC: 36 } } }).fixes[0]).toBe(
    'Shade is not enough. Wait until 17:00.',
  );
});

test('every fix that says to wait names the window’s start', () => {
  const { fixes } = describeToday({ overrides: { '09:00': { tempC: 1 }, '10:00..12:00': { tempC: 5 } } });

  expect(fixes.map((fix) => fix.slice(0, 16))).toEqual(['Wait until 12:00', 'Wait until 12:00']);
});

test('light rain in a dry outlook is not said to spoil the wash', () => {
  expect(describeToday({ overrides: { '13:00': { precipMm: 0.2 } } }).fixes).toEqual([
    'Finish by 13:00. It should be too light to undo the wash.',
  ]);
});

test('the latest start is not offered beside the wet-roads tip', () => {
  expect(describeToday({ overrides: { '08:00': RAIN } }).caption).toBe('For a 60-minute wash');
});

test('today’s card says from when a later window is good', () => {
  expect(describeToday({ overrides: { '09:00..17:00': HOT_SUN } }).label).toBe('Good from 17:00');
});

test.each([
  [{ hourCount: 24 }, 'No rain as far as the forecast reaches'],
  [{ defaults: { rainChancePct: null, snowChancePct: null } }, 'No rain expected, but chances are not given'],
  [{ hourCount: 24, overrides: { '13:00': RAIN } }, 'Rain today 13:00–14:00'],
])('the timeline summary of %j does not say dry', (options, expectedSummary) => {
  expect(describeToday(options).timelineSummary).toBe(expectedSummary);
});

test('a mild hour that only a partly cold wash covers names the cold, not the outlook', () => {
  const { hourTexts } = describeToday({
    durationMin: 120,
    defaults: { tempC: 5 },
    overrides: { '11:00': { tempC: 12 } },
  });

  expect(hourTexts[2]).toBe('A wash fits, but part of it falls in a hot or chilly hour.');
});

test('the cold fix does not give the alternative window the temperature of another hour', () => {
  const overrides = { '09:00': { tempC: 20 }, '10:00..13:00': { tempC: 5 }, '13:00..16:00': RAIN };

  expect(describeToday({ overrides }).fixes).toContain(
    'Wait until 16:00. If you wash anyway, the mildest dry hour is 09:00, at 20 °C.',
  );
});
