import { createForecastProviders } from '../../src/adapters/forecast/createForecastProviders';
import { createFakeServices, type FakeServicesOptions, PROVIDER_SETTINGS } from '../fakes/fakeServices';
import type { ProviderName } from '../fakes/mockWeatherService';
import { startLoopbackServer } from '../support/loopbackServer';

type LoopbackOptions = FakeServicesOptions & {
  /** The only provider to configure; both by default. */
  onlyProvider?: ProviderName;
  weatherApiDayCount?: string;
};

export type LoopbackServices = Awaited<ReturnType<typeof startLoopbackServices>>;

const servers: { close(): Promise<void> }[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** Returns fake services whose real forecast clients use a loopback server that closes after the test. */
export async function startLoopbackServices(options: LoopbackOptions = {}) {
  const { onlyProvider, weatherApiDayCount } = options;
  const services = createFakeServices(options);
  const server = await startLoopbackServer(services.weatherService);
  servers.push(server);
  const forecastProviders = createForecastProviders({
    ...PROVIDER_SETTINGS,
    weatherApiKey: onlyProvider === 'metNorway' ? undefined : PROVIDER_SETTINGS.weatherApiKey,
    contact: onlyProvider === 'weatherApi' ? undefined : PROVIDER_SETTINGS.contact,
    fetch: server.fetch,
    clock: services.clock,
    weatherApiDayCount,
  });
  return { ...services, forecastProviders, server };
}
