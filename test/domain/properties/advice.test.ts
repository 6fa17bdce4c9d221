import * as fc from 'fast-check';
import { getPosition } from 'suncalc';
import { assessDays, type AdviceInput } from '../../../src/domain/advice/assessDays';
import { getUsableRange } from '../../../src/domain/advice/assessment';
import { findGaps, mergeIntervals, toInterval, type Interval } from '../../../src/domain/interval';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/localTime';
import { adviceInputArbitrary, assertForAnyInput, RUN_PARAMETERS } from './arbitraries';
import { hasBlocker, isCoveredBy, listExpectedCandidates, listHoursIn } from './referenceRules';

/** The apparent altitude of the centre of the sun is about -0.35° at sunrise; the rest is calculation tolerance. */
const LOWEST_SUN_ALTITUDE_DEGREES = -1;

/** Every wash that the advice names: the window, the one at the latest start and the alternative. */
function listAdvisedWindows(input: AdviceInput): Interval[] {
  return assessDays(input).flatMap((day) => {
    if (!day.window) return [];
    const latestWindow = { start: day.latestStart, end: getUsableRange(day).end };
    return [day.window, latestWindow, day.alternativeWindow ?? day.window].map(toInterval);
  });
}

function listBandIntervals(input: AdviceInput): Interval[] {
  return mergeIntervals(assessDays(input).flatMap((day) => day.bands.map(toInterval)));
}

test('the generated inputs reach every verdict row', async () => {
  const inputs = await fc.sample(adviceInputArbitrary, RUN_PARAMETERS);

  const rules = new Set(inputs.flatMap((input) => assessDays(input).map((day) => day.rule)));

  expect(rules).toEqual(
    new Set([
      'no_window',
      'rain_follows',
      'no_current_window',
      'rain_follows_current',
      'better_day',
      'imperfect',
      'ideal',
    ]),
  );
});

test('a window is never in the past', async () => {
  await assertForAnyInput((input) => {
    expect(listAdvisedWindows(input).filter(({ startMs }) => startMs < input.now.getTime())).toEqual([]);
  });
});

test('a window is never in the dark', async () => {
  await assertForAnyInput((input) => {
    const { lat, lon } = input.place;
    const instantsMs = listAdvisedWindows(input).flatMap(({ startMs, endMs }) => [
      startMs,
      (startMs + endMs) / 2,
      endMs,
    ]);

    const altitudes = instantsMs.map((instantMs) => getPosition(new Date(instantMs), lat, lon).altitude);

    expect(Math.min(...altitudes)).toBeGreaterThan(LOWEST_SUN_ALTITUDE_DEGREES);
  });
});

test('a window is never over a blocker', async () => {
  await assertForAnyInput((input) => {
    const hours = listAdvisedWindows(input).flatMap((window) => listHoursIn(input.forecast, window));

    expect(hours.filter((hour) => hasBlocker(hour, input.settings.washMode))).toEqual([]);
  });
});

test('the bands cover the candidates that an exhaustive search finds, and nothing else', async () => {
  await assertForAnyInput((input) => {
    for (const day of assessDays(input)) {
      // Consecutive starts share a band even when the wash is shorter than the 15 minutes between them.
      const candidates = listExpectedCandidates(input, day.date).map(({ startMs, endMs }, index, all) => {
        const nextStartMs = startMs + 15 * MINUTE_MS;
        return { startMs, endMs: all[index + 1]?.startMs === nextStartMs ? Math.max(endMs, nextStartMs) : endMs };
      });

      expect(mergeIntervals(day.bands.map(toInterval))).toEqual(mergeIntervals(candidates));
    }
  });
});

test('an outlook is dry only when all 24 hours are forecast with a chance', async () => {
  await assertForAnyInput((input) => {
    for (const { window, outlook } of assessDays(input)) {
      if (outlook?.rating !== 'dry') continue;
      const span = { startMs: Date.parse(window.end), endMs: Date.parse(window.end) + DAY_MS };
      const hours = listHoursIn(input.forecast, span).filter(
        (hour) => (hour.rainChancePct ?? hour.snowChancePct) !== null,
      );

      expect({ truncated: outlook.truncated, isCovered: isCoveredBy(hours, span) }).toEqual({
        truncated: false,
        isCovered: true,
      });
    }
  });
});

test('more rain never adds a candidate window', async () => {
  const increaseArbitrary = fc.record({
    index: fc.nat(71),
    chancePct: fc.nat(100),
    precipMm: fc.constantFrom(0, 0.1, 2),
  });

  const property = fc.property(
    adviceInputArbitrary,
    fc.array(increaseArbitrary, { minLength: 1 }),
    (input, increases) => {
      const hours = input.forecast.hours.map((hour, hourIndex) => {
        const increase = increases.find(({ index }) => index === hourIndex);
        if (!increase) return hour;
        const rainChancePct = Math.max(hour.rainChancePct ?? 0, increase.chancePct);
        return { ...hour, rainChancePct, precipMm: hour.precipMm + increase.precipMm };
      });
      const originalBands = listBandIntervals(input);

      const wetterBands = listBandIntervals({ ...input, forecast: { ...input.forecast, hours } });

      expect(wetterBands.flatMap((band) => findGaps(band, originalBands))).toEqual([]);
    },
  );
  await fc.assert(property, RUN_PARAMETERS);
});

test('at most one day is recommended', async () => {
  await assertForAnyInput((input) => {
    expect(assessDays(input).filter((day) => day.recommended).length).toBeLessThanOrEqual(1);
  });
});

test('any verdict but good has a reason', async () => {
  await assertForAnyInput((input) => {
    expect(assessDays(input).filter((day) => day.verdict !== 'good' && day.reasons.length === 0)).toEqual([]);
  });
});

test('"Good now" means that the window starts within a quarter of an hour', async () => {
  await assertForAnyInput((input) => {
    const [today] = assessDays(input);
    if (today.verdict !== 'good') return;

    expect(Date.parse(today.window.start) - input.now.getTime()).toBeLessThan(15 * MINUTE_MS);
  });
});
