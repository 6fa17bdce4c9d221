import * as fc from 'fast-check';
import { z } from 'zod';
import { HOUR_MS } from '../../../src/domain/localTime';
import { buildMetNorwayBody } from '../../fakes/metNorwayBody';
import { buildWeatherApiBody } from '../../fakes/weatherApiBody';
import { buildForecast } from '../../fixtures/buildForecast';
import { PORTLAND } from '../../fixtures/places';
import { FETCHED_AT } from './responseBodies';
import { createClient } from './startClient';

const SOURCE_FORECAST = buildForecast({ hourCount: 12, overrides: { '00:00..09:00': null } });
const VALID_BODIES = {
  weatherApi: buildWeatherApiBody(SOURCE_FORECAST, { timeZone: PORTLAND.tz, now: FETCHED_AT, dayCount: 3 }),
  metNorway: buildMetNorwayBody(SOURCE_FORECAST, FETCHED_AT),
};

const instantSchema = z.iso.datetime();
const percentSchema = z.number().min(0).max(100);
const hourSchema = z.strictObject({
  time: instantSchema,
  tempC: z.number().min(-100).max(100),
  windKph: z.number().nonnegative(),
  gustKph: z.number().nonnegative().nullable(),
  rainChancePct: percentSchema.nullable(),
  snowChancePct: percentSchema.nullable(),
  precipMm: z.number().nonnegative(),
  uv: z.number().nonnegative().nullable(),
  cloudPct: percentSchema,
  isDay: z.boolean(),
});
const validForecastSchema = z.object({
  horizonEnd: instantSchema,
  hours: z.array(hourSchema).min(1),
  days: z.array(z.object({ date: z.iso.date(), sunrise: instantSchema, sunset: instantSchema })).min(1),
});

/** `undefined` removes the property. */
const replacementArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, -1, 101, 1e15, '', 'constructor', '9999-12-31', '9999-12-31T23:00:00Z'),
  fc.double(),
  fc.integer(),
  fc.jsonValue({ maxDepth: 1 }),
);

/** Serializes `body`, replacing each value whose index in traversal order is a key of `replacements`. */
function serializeMutatedBody(body: object, replacements: Map<number, unknown>): string {
  let nextIndex = 0;
  return JSON.stringify(body, (_, value: unknown) => {
    const index = nextIndex++;
    return replacements.has(index) ? replacements.get(index) : value;
  });
}

test.each(['weatherApi', 'metNorway'] as const)(
  'any mutated %s body gives a valid forecast or an invalid_response failure',
  async (provider) => {
    const replacementsArbitrary = fc.array(fc.tuple(fc.integer({ min: 1, max: 60 }), replacementArbitrary), {
      minLength: 1,
      maxLength: 3,
    });
    const outcomes = new Set<boolean>();

    const property = fc.asyncProperty(replacementsArbitrary, async (replacements) => {
      const text = serializeMutatedBody(VALID_BODIES[provider], new Map(replacements));
      const fetch = () => Promise.resolve({ status: 200, headers: new Headers(), text: () => Promise.resolve(text) });

      const result = await createClient(provider, { fetch }).fetchForecast(PORTLAND, null);

      outcomes.add(result.ok);
      if (!result.ok) return expect(result.failure).toEqual({ kind: 'invalid_response' });
      const { hours, horizonEnd } = validForecastSchema.parse(result.forecast);
      const timesMs = hours.map(({ time }) => Date.parse(time));
      expect(timesMs).toEqual([...new Set(timesMs)].sort((left, right) => left - right));
      expect(Date.parse(horizonEnd)).toBe(Math.max(...timesMs) + HOUR_MS);
    });
    await fc.assert(property, { seed: 20260512, numRuns: 500 });

    expect(outcomes).toEqual(new Set([true, false]));
  },
);
