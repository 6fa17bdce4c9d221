// Random advice inputs: weather in spells of several hours, at places and dates where time is irregular.
import * as fc from 'fast-check';
import type { AdviceInput } from '../../../src/domain/advice/assessDays';
import {
  addDays,
  getInstantMs,
  getStartOfDateMs,
  HOUR_MS,
  MINUTE_MS,
  toClockTime,
  toIsoString,
} from '../../../src/domain/localTime';
import { DURATION_LIMITS, STRATEGIES, WASH_MODES } from '../../../src/domain/settings';
import { calculateSunTimes } from '../../../src/domain/sunTimes';
import { MILD_DRY_HOUR } from '../../fixtures/buildForecast';

export const RUN_PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20260512),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 250),
};

/** `dates` are those of clock changes and, at polar latitudes, of the solstices and the ends of polar day and night. */
const LOCATIONS = [
  { tz: 'America/Los_Angeles', lat: 45.52, lon: -122.68, dates: ['2026-03-08', '2026-11-01'] },
  { tz: 'Europe/Madrid', lat: 40.42, lon: -3.7, dates: ['2026-03-29', '2026-10-25'] },
  { tz: 'Australia/Lord_Howe', lat: -31.55, lon: 159.08, dates: ['2026-04-05', '2026-10-04'] },
  { tz: 'America/Santiago', lat: -33.45, lon: -70.67, dates: ['2026-04-05', '2026-09-06'] },
  { tz: 'Atlantic/Azores', lat: 37.74, lon: -25.67, dates: ['2026-03-29', '2026-10-25'] },
  { tz: 'Africa/Cairo', lat: 30.04, lon: 31.24, dates: ['2026-04-24', '2026-10-30'] },
  { tz: 'America/Nuuk', lat: 64.18, lon: -51.72, dates: ['2026-03-29', '2026-06-21', '2026-10-25'] },
  { tz: 'America/St_Johns', lat: 47.56, lon: -52.71, dates: ['2026-03-08', '2026-11-01'] },
  { tz: 'Asia/Kolkata', lat: 17.38, lon: 78.46, dates: ['2026-12-31'] },
  { tz: 'Asia/Kathmandu', lat: 27.72, lon: 85.32, dates: ['2028-02-29'] },
  { tz: 'Pacific/Chatham', lat: -43.95, lon: -176.56, dates: ['2026-04-05', '2026-09-27'] },
  { tz: 'Pacific/Kiritimati', lat: 1.87, lon: -157.43, dates: ['2026-12-31'] },
  { tz: 'Pacific/Pago_Pago', lat: -14.28, lon: -170.7, dates: ['2026-12-31'] },
  { tz: 'Europe/Oslo', lat: 69.65, lon: 18.96, dates: ['2026-01-15', '2026-05-18', '2026-06-21', '2026-07-26'] },
  { tz: 'Asia/Anadyr', lat: 69.7, lon: 170.31, dates: ['2026-05-18', '2026-07-26', '2026-11-27', '2026-12-21'] },
  { tz: 'Asia/Vladivostok', lat: 67.55, lon: 133.39, dates: ['2026-05-31', '2026-07-12', '2026-12-21'] },
  { tz: 'Asia/Krasnoyarsk', lat: 71.98, lon: 102.47, dates: ['2026-05-09', '2026-08-04', '2026-12-21'] },
  { tz: 'Antarctica/Troll', lat: -72.01, lon: 2.53, dates: ['2026-03-29', '2026-10-25', '2026-12-21'] },
];

const SHOWER = { rainChancePct: 80, precipMm: 1 };

const weatherChangeArbitrary = fc.oneof(
  fc.record({
    rainChancePct: fc.constantFrom(0, 29, 30, 39, 40, 59, 60, 100),
    precipMm: fc.constantFrom(0, 0.01, 0.2, 3),
  }),
  fc.record({ precipMm: fc.constantFrom(0.1, 0.19) }),
  fc.record({ snowChancePct: fc.constantFrom(35, 45, 90), tempC: fc.constantFrom(-8, 1, 4) }),
  fc.record({ tempC: fc.constantFrom(-20, -17.9, -0.3, 0, 2.9, 3, 7.9, 8) }),
  fc.record({
    tempC: fc.constantFrom(24, 27, 35, 44),
    cloudPct: fc.constantFrom(0, 30),
    uv: fc.constantFrom(null, 5, 9),
  }),
  fc.record({ gustKph: fc.constantFrom(null, 30, 40, 90), windKph: fc.constantFrom(0, 25, 45) }),
  fc.constant({ rainChancePct: null, snowChancePct: null }),
);

/** A null `change` removes the hours. */
const spellArbitrary = fc.record({
  firstIndex: fc.noBias(fc.nat(71)),
  hourCount: fc.constantFrom(1, 1, 2, 3, 6, 12, 30),
  change: fc.option(weatherChangeArbitrary, { freq: 8 }),
});

const timeRangeArbitrary = fc
  .uniqueArray(fc.noBias(fc.nat(24 * 60 - 1)), { minLength: 2, maxLength: 2 })
  .map((minutes) => ({ start: toClockTime(Math.min(...minutes)), end: toClockTime(Math.max(...minutes)) }));

const { minimumMin, maximumMin, stepMin } = DURATION_LIMITS;
const availabilityArbitrary = fc.record({ weekday: timeRangeArbitrary, weekend: timeRangeArbitrary });
const settingsArbitrary = fc.record({
  washMode: fc.constantFrom(...WASH_MODES),
  durationMin: fc.integer({ min: minimumMin / stepMin, max: maximumMin / stepMin }).map((count) => count * stepMin),
  strategy: fc.constantFrom(...STRATEGIES),
  availability: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, { arbitrary: availabilityArbitrary, weight: 1 }),
});

const locationAndDateArbitrary = fc.constantFrom(...LOCATIONS).chain(({ dates, ...location }) =>
  fc.record({
    place: fc.constant({ id: location.tz, label: 'Town', ...location }),
    date: fc.oneof(
      fc.tuple(fc.constantFrom(...dates), fc.nat(2)).map(([date, dayCount]) => addDays(date, -dayCount)),
      fc.noBias(fc.nat(364)).map((dayCount) => addDays('2026-01-01', dayCount)),
    ),
  }),
);

const scenarioArbitrary = fc.record({
  locationAndDate: locationAndDateArbitrary,
  settings: settingsArbitrary,
  /** From the local midnight that starts the forecast. */
  elapsedMs: fc.noBias(
    fc.oneof(
      fc.nat(30 * HOUR_MS),
      fc.integer({ min: 28, max: 56 }).map((count) => count * 15 * MINUTE_MS),
    ),
  ),
  hourCount: fc.oneof(fc.constantFrom(72, 96), fc.constant(72), fc.integer({ min: 1, max: 72 })),
  hourAlignment: fc.constantFrom('local', 'utc'),
  baseChange: fc.oneof({ arbitrary: fc.constant({}), weight: 4 }, { arbitrary: weatherChangeArbitrary, weight: 1 }),
  spells: fc.array(spellArbitrary, { maxLength: 8 }),
  /** A spell that starts within three hours of now, where it decides today's verdict. */
  nearSpell: fc.option(
    fc.record({
      hourOffset: fc.constantFrom(0, 1, 2, 3),
      change: fc.oneof(weatherChangeArbitrary, fc.constant(SHOWER)),
    }),
    { freq: 3 },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** WeatherAPI.com gives 24 whole local hours for each date; MET Norway gives whole UTC hours. */
function getHourStartMs({ locationAndDate: { place, date }, hourAlignment }: Scenario, index: number): number {
  if (hourAlignment === 'local') {
    return getInstantMs(addDays(date, Math.floor(index / 24)), toClockTime((index % 24) * 60), place.tz);
  }
  return (Math.floor(getStartOfDateMs(date, place.tz) / HOUR_MS) + index) * HOUR_MS;
}

function buildHours(scenario: Scenario) {
  const { nearSpell, elapsedMs, baseChange } = scenario;
  const spells = [...scenario.spells];
  if (nearSpell) {
    const firstIndex = Math.floor(elapsedMs / HOUR_MS) + nearSpell.hourOffset;
    spells.push({ firstIndex, hourCount: 1, change: nearSpell.change });
  }

  const hoursByTime = new Map();
  for (let index = 0; index < scenario.hourCount; index++) {
    const changes = spells
      .filter(({ firstIndex, hourCount }) => firstIndex <= index && index < firstIndex + hourCount)
      .map(({ change }) => change);
    // A parsed forecast has at least one hour.
    if (changes.includes(null) && index > 0) continue;
    const time = toIsoString(getHourStartMs(scenario, index));
    hoursByTime.set(time, Object.assign({ time, isDay: true, ...MILD_DRY_HOUR }, baseChange, ...changes));
  }
  return [...hoursByTime.values()];
}

function buildInput(scenario: Scenario): AdviceInput {
  const { place, date } = scenario.locationAndDate;
  const hours = buildHours(scenario);
  const now = new Date(getStartOfDateMs(date, place.tz) + scenario.elapsedMs);
  const forecast = {
    placeId: place.id,
    fetchedAt: now.toISOString(),
    horizonEnd: toIsoString(Date.parse(hours.at(-1).time) + HOUR_MS),
    source: 'primary' as const,
    hours,
    days: [0, 1, 2].map((dayOffset) => calculateSunTimes(addDays(date, dayOffset), place)),
  };
  return { forecast, place, settings: scenario.settings, now };
}

export const adviceInputArbitrary = scenarioArbitrary.map(buildInput);

export function assertForAnyInput(assertInput: (input: AdviceInput) => void): Promise<void> {
  return fc.assert(fc.property(adviceInputArbitrary, assertInput), RUN_PARAMETERS);
}
