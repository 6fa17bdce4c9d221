import { runInThisContext } from 'node:vm';
import * as fc from 'fast-check';
import { assessDays, type AdviceInput } from '../../../src/domain/advice/assessDays';
import { adviceInputArbitrary, RUN_PARAMETERS } from './arbitraries';
import { listAdviceTexts } from './listAdviceTexts';

const JANUARY_OFFSETS_MIN = {
  'Pacific/Kiritimati': 840,
  'Pacific/Pago_Pago': -660,
  'Australia/Lord_Howe': 660,
  'Asia/Kathmandu': 345,
  'America/Santiago': -180,
};

// Jest gives each test a copy of process.env. Only an assignment to the real one changes the zone of Date and Intl.
const realEnvironment = runInThisContext('process.env');

function runInTimeZone<Result>(timeZone: string, run: () => Result): Result {
  const originalTimeZone = realEnvironment.TZ;
  realEnvironment.TZ = timeZone;
  try {
    return run();
  } finally {
    if (originalTimeZone === undefined) delete realEnvironment.TZ;
    else realEnvironment.TZ = originalTimeZone;
  }
}

/** Drops the stored sun times, so that they too are calculated in the current runtime zone. */
function getAdvice(storedInput: AdviceInput) {
  const input = { ...storedInput, forecast: { ...storedInput.forecast, days: [] } };
  return { assessments: assessDays(input), texts: listAdviceTexts(input, 'metric') };
}

test.each(Object.entries(JANUARY_OFFSETS_MIN))('runInTimeZone sets the runtime zone to %s', (timeZone, offsetMin) => {
  expect(runInTimeZone(timeZone, () => -new Date('2026-01-15').getTimezoneOffset())).toBe(offsetMin);
});

test('the zone of the phone never changes the advice', async () => {
  const timeZoneArbitrary = fc.constantFrom(...Object.keys(JANUARY_OFFSETS_MIN));

  const property = fc.property(adviceInputArbitrary, timeZoneArbitrary, (input, timeZone) => {
    expect(runInTimeZone(timeZone, () => getAdvice(input))).toEqual(runInTimeZone('UTC', () => getAdvice(input)));
  });
  await fc.assert(property, RUN_PARAMETERS);
});
