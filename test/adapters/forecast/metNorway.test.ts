import { parseMetNorwayResponse } from '../../../src/adapters/forecast/metNorway';
import type { Place } from '../../../src/domain/place';
import { calculateSunTimes } from '../../../src/domain/sunTimes';
import { PORTLAND, TROMSO } from '../../fixtures/places';
import { buildMetNorwayEntry, buildMetNorwayResponse, FETCHED_AT } from './responseBodies';

const FIRST_TIME = '2026-05-12T16:00:00Z';
const SECOND_TIME = '2026-05-12T17:00:00Z';
const REYKJAVIK: Place = { id: 'reykjavik', label: 'Reykjavík', lat: 64.14, lon: -21.9, tz: 'Atlantic/Reykjavik' };

function parseEntries(timeseries: object[], place = PORTLAND) {
  return parseMetNorwayResponse(buildMetNorwayResponse(timeseries), place, FETCHED_AT);
}

test('a response is converted to a fallback forecast', () => {
  const instantValues = { wind_speed_of_gust: 12, ultraviolet_index_clear_sky: 4.2 };

  const forecast = parseEntries([
    buildMetNorwayEntry(FIRST_TIME, instantValues, { probability_of_precipitation: 39.6 }),
  ]);

  expect(forecast).toEqual({
    placeId: PORTLAND.id,
    fetchedAt: '2026-05-12T16:00:00.000Z',
    horizonEnd: '2026-05-12T17:00:00.000Z',
    source: 'fallback',
    hours: [
      {
        time: '2026-05-12T16:00:00.000Z',
        tempC: 12.5,
        windKph: 18,
        gustKph: 43.2,
        rainChancePct: 39.6,
        snowChancePct: null,
        precipMm: 0.3,
        uv: 4.2,
        cloudPct: 62.5,
        isDay: true,
      },
    ],
    days: [calculateSunTimes('2026-05-12', PORTLAND)],
  });
});

describe('hours', () => {
  test('a missing gust, probability or UV index is null', () => {
    const { hours } = parseEntries([buildMetNorwayEntry(FIRST_TIME)]);

    expect(hours[0]).toMatchObject({ gustKph: null, rainChancePct: null, uv: null });
  });

  test.each([
    ['only next_6_hours', { next_6_hours: { details: { precipitation_amount: 9 } } }],
    ['next_1_hours without details', { next_1_hours: { summary: {} } }],
    ['next_1_hours without an amount', { next_1_hours: { details: {} } }],
    ['no period', {}],
  ])('an entry with %s is ignored, and its instant is not validated', (_, periods) => {
    const entry = { time: SECOND_TIME, data: { instant: { details: {} }, ...periods } };

    expect(parseEntries([buildMetNorwayEntry(FIRST_TIME), entry]).horizonEnd).toBe('2026-05-12T17:00:00.000Z');
  });

  test('entries are sorted, and the first of duplicates is kept', () => {
    const { hours } = parseEntries([
      buildMetNorwayEntry(SECOND_TIME, { air_temperature: 1 }),
      buildMetNorwayEntry(FIRST_TIME, { air_temperature: 2 }),
      buildMetNorwayEntry(SECOND_TIME, { air_temperature: 3 }),
    ]);

    expect(hours.map(({ tempC }) => tempC)).toEqual([2, 1]);
  });

  test.each([{ precipitation_amount: -1 }, { probability_of_precipitation: 100.1 }])(
    'an hour with %j is removed',
    (values) => {
      const { hours } = parseEntries([buildMetNorwayEntry(FIRST_TIME), buildMetNorwayEntry(SECOND_TIME, {}, values)]);

      expect(hours).toHaveLength(1);
    },
  );
});

describe('daylight', () => {
  test("days are the hours' dates in the place's zone", () => {
    const { days } = parseEntries(
      ['2026-05-12T03:00:00Z', '2026-05-14T03:00:00Z'].map((time) => buildMetNorwayEntry(time)),
    );

    expect(days.map(({ date }) => date)).toEqual(['2026-05-11', '2026-05-12', '2026-05-13']);
  });

  test.each([
    ['at night', '2026-05-12T09:00:00Z', PORTLAND, false],
    ['under the midnight sun', '2026-06-21T22:00:00Z', TROMSO, true],
    ['at noon in the polar night', '2026-12-21T11:00:00Z', TROMSO, false],
    ['before a sunset that falls after midnight', '2026-06-22T00:00:00Z', REYKJAVIK, true],
  ])('isDay %s', (_, time, place, expectedIsDay) => {
    expect(parseEntries([buildMetNorwayEntry(time)], place).hours[0]?.isDay).toBe(expectedIsDay);
  });
});

describe('an invalid body throws', () => {
  test.each([null, 'Forbidden', {}, { properties: {} }])('body %j', (body) => {
    expect(() => parseMetNorwayResponse(body, PORTLAND, FETCHED_AT)).toThrow('Invalid input');
  });

  test.each(['air_temperature', 'wind_speed', 'cloud_area_fraction'])('an hourly entry without %s', (field) => {
    expect(() => parseEntries([buildMetNorwayEntry(FIRST_TIME, { [field]: undefined })])).toThrow(field);
  });

  test('a time without an offset', () => {
    expect(() => parseEntries([buildMetNorwayEntry('2026-05-12T16:00:00')])).toThrow('time');
  });

  test('an empty timeseries', () => {
    expect(() => parseEntries([])).toThrow(RangeError);
  });
});
