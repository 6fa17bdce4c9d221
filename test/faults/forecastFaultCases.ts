import type { Forecast } from '../../src/domain/forecast';
import { buildMetNorwayBody } from '../fakes/metNorwayBody';
import type { Fault, ProviderName } from '../fakes/mockWeatherService';
import { buildWeatherApiBody } from '../fakes/weatherApiBody';
import { buildForecast, parseLocalTime } from '../fixtures/buildForecast';
import { PORTLAND } from '../fixtures/places';

export type FaultCase = {
  provider: ProviderName;
  name: string;
  fault: Fault | { type: 'refused_connection' };
  /** The state when no other provider answers. */
  expectedFailure: 'offline' | 'error';
};

const WEATHER_API_ERRORS: [status: number, code: number][] = [
  [400, 1006],
  [400, 9999],
  [401, 1002],
  [401, 2006],
  [403, 2007],
  [403, 2008],
];
const SERVER_ERROR_STATUSES = [500, 502, 503];
const MET_NORWAY_ERROR_STATUSES = [400, 403, 404, 422, 429];
const HTML = '<html><body>Something went wrong</body></html>';

function serializeBody(provider: ProviderName, forecast: Forecast): string {
  const now = new Date(parseLocalTime('09:00'));
  return JSON.stringify(
    provider === 'weatherApi'
      ? buildWeatherApiBody(forecast, { timeZone: PORTLAND.tz, now, dayCount: 3 })
      : buildMetNorwayBody(forecast, now),
  );
}

function buildFaultCases(provider: ProviderName): FaultCase[] {
  const buildOfflineCase = (name: string, fault: FaultCase['fault']): FaultCase => {
    return { provider, name, fault, expectedFailure: 'offline' };
  };
  const buildErrorCase = (name: string, status: number, body: string): FaultCase => {
    // A failed response must not be reused, even before its `Expires`.
    const headers = { Expires: new Date(parseLocalTime('09:30')).toUTCString() };
    return { provider, name, fault: { type: 'response', status, body, headers }, expectedFailure: 'error' };
  };
  const validBody = serializeBody(provider, buildForecast());
  const statusCases =
    provider === 'weatherApi'
      ? WEATHER_API_ERRORS.map(([status, code]) =>
          buildErrorCase(
            `status ${status}, code ${code}`,
            status,
            JSON.stringify({ error: { code, message: 'Error' } }),
          ),
        )
      : MET_NORWAY_ERROR_STATUSES.map((status) => buildErrorCase(`status ${status}`, status, HTML));

  return [
    buildOfflineCase('a refused connection', { type: 'refused_connection' }),
    buildOfflineCase('no answer', { type: 'no_answer' }),
    buildOfflineCase('a stalled body', { type: 'stalled_body' }),
    buildOfflineCase('a cut-off body', { type: 'cut_off_body' }),
    ...statusCases,
    ...SERVER_ERROR_STATUSES.map((status) => buildErrorCase(`status ${status}`, status, HTML)),
    buildErrorCase('an HTML body', 200, HTML),
    buildErrorCase('the body null', 200, 'null'),
    buildErrorCase('missing fields', 200, validBody.replaceAll(/"(temp_c|air_temperature)":\d+,/g, '')),
    buildErrorCase('an empty series', 200, serializeBody(provider, buildForecast({ hourCount: 0 }))),
    buildErrorCase('no current hour', 200, serializeBody(provider, buildForecast({ overrides: { '09:00': null } }))),
    buildErrorCase('an oversized body', 200, validBody.padEnd(2_000_001)),
  ];
}

/** The bodies assume that the clock is at 09:00 on the fixtures' first date. */
export const FAULT_CASES = [...buildFaultCases('weatherApi'), ...buildFaultCases('metNorway')];
