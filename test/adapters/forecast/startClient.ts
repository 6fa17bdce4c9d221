import { createForecastProviders } from '../../../src/adapters/forecast/createForecastProviders';
import type { Forecast } from '../../../src/domain/forecast';
import { MINUTE_MS } from '../../../src/domain/localTime';
import type { ForecastProvider } from '../../../src/services/forecastProvider';
import { createMockWeatherService, type ProviderName } from '../../fakes/mockWeatherService';
import { buildForecast } from '../../fixtures/buildForecast';
import { PORTLAND } from '../../fixtures/places';
import { startLoopbackServer } from '../../support/loopbackServer';
import { FETCHED_AT } from './responseBodies';

type ProviderOptions = Parameters<typeof createForecastProviders>[0];
type ClientOptions = Partial<ProviderOptions> & { forecast?: Forecast; timeZone?: string };

export const CONTACT = 'owner@example.com';

/** Returns the client of one provider. */
export function createClient(
  provider: ProviderName,
  options: Pick<ProviderOptions, 'fetch'> & Partial<ProviderOptions>,
): ForecastProvider {
  const [client] = createForecastProviders({
    clock: { getNow: () => FETCHED_AT },
    appVersion: '1.2.3',
    weatherApiKey: provider === 'weatherApi' ? 'test-key' : undefined,
    weatherApiDayCount: undefined,
    contact: provider === 'metNorway' ? CONTACT : undefined,
    ...options,
  });
  if (!client) throw new Error(`provider "${provider}" is not configured`);
  return client;
}

const servers: { close(): Promise<void> }[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** Connects one provider's client to a loopback server that closes after the test. The clock starts at `FETCHED_AT`. */
export async function startClient(provider: ProviderName, clientOptions: ClientOptions = {}) {
  const { forecast = buildForecast(), timeZone = PORTLAND.tz, ...options } = clientOptions;
  let nowMs = FETCHED_AT.getTime();
  const clock = options.clock ?? { getNow: () => new Date(nowMs) };
  const weather = { forecast, timeZone };
  const service = createMockWeatherService({ clock, getWeather: () => Promise.resolve(weather) });
  const server = await startLoopbackServer(service);
  servers.push(server);
  const client = createClient(provider, { fetch: server.fetch, clock, ...options });

  function advanceClock(durationMin: number): void {
    nowMs += durationMin * MINUTE_MS;
  }

  /** Throws on a failure. */
  async function getForecast(cachedForecast: Forecast | null = null, place = PORTLAND): Promise<Forecast> {
    const result = await client.fetchForecast(place, cachedForecast);
    if (!result.ok) throw new Error(`fetchForecast failed with ${JSON.stringify(result.failure)}`);
    return result.forecast;
  }

  return { client, service, server, weather, advanceClock, getForecast };
}
