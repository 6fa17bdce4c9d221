import { assessDays } from '../../../src/domain/advice/assessDays';
import { hasOverlap } from '../../../src/domain/interval';
import { buildTimeline } from '../../../src/domain/timeline';
import { assertForAnyInput } from './arbitraries';

test('a band never overlaps a night, a rain period, a gap or another band', async () => {
  await assertForAnyInput((input) => {
    const { bands, nights, rainPeriods, gaps } = buildTimeline(input, assessDays(input));
    const ranges = [...bands, ...nights, ...rainPeriods, ...gaps];

    expect(bands.filter((band) => ranges.some((range) => range !== band && hasOverlap(band, range)))).toEqual([]);
  });
});

test('an hour in which a wash fits is forecast and has no blocker', async () => {
  await assertForAnyInput((input) => {
    const { hours } = buildTimeline(input, assessDays(input));

    const washHours = hours.filter(({ status }) => ['good', 'workable', 'rain_follows'].includes(status));

    expect(washHours.filter(({ weather }) => !weather || weather.blockers.length > 0)).toEqual([]);
  });
});
