import { assessToday, HOT_SUN, parseLocalRange, RAIN } from '../../support/assessForecast';

function buildBand(start: string, end: string, quality: string) {
  return { ...parseLocalRange(start, end), quality };
}

test('a mild day has one good band from now to the end of the last wash', () => {
  expect(assessToday().bands).toEqual([buildBand('09:00', '18:30', 'good')]);
});

test('washes shorter than the start step form one band', () => {
  expect(assessToday({ durationMin: 10 }).bands).toEqual([buildBand('09:00', '18:40', 'good')]);
});

test('the band of a wash shorter than the start step ends before a blocker', () => {
  const today = assessToday({ durationMin: 10, overrides: { '10:00..20:00': { gustKph: 50 } } });

  expect(today.bands).toEqual([buildBand('09:00', '09:55', 'good')]);
});

test('the best quality applies where candidates overlap', () => {
  expect(assessToday({ overrides: { '12:00..15:00': HOT_SUN } }).bands).toEqual([
    buildBand('09:00', '12:00', 'good'),
    buildBand('12:00', '15:00', 'workable'),
    buildBand('15:00', '18:30', 'good'),
  ]);
});

test('an uncertain outlook makes a band workable', () => {
  expect(assessToday({ hourCount: 24 }).bands).toEqual([buildBand('09:00', '18:30', 'workable')]);
});

test('rain splits the bands and marks the one before it', () => {
  expect(assessToday({ overrides: { '13:00..16:00': RAIN } }).bands).toEqual([
    buildBand('09:00', '13:00', 'rain_follows'),
    buildBand('16:00', '18:30', 'good'),
  ]);
});

test('a dry hour that is shorter than the wash has no band', () => {
  expect(assessToday({ durationMin: 65, overrides: { '09:00..12:00': RAIN, '13:00..20:00': RAIN } }).bands).toEqual([]);
});
