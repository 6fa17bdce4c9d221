import { z } from 'zod';
import type { Clock } from '../../services/clock';
import type { ForecastProvider } from '../../services/forecastProvider';
import { createMetNorwayClient } from './metNorwayClient';
import type { Fetch } from './requestText';
import { createWeatherApiClient } from './weatherApiClient';

/** `weatherApiKey`, `weatherApiDayCount` and `contact` are raw environment values; a blank one counts as missing. */
type ForecastProviderOptions = {
  fetch: Fetch;
  clock: Clock;
  appVersion: string;
  weatherApiKey: string | undefined;
  weatherApiDayCount: string | undefined;
  contact: string | undefined;
  timeoutMs?: number;
};

const DEFAULT_TIMEOUT_MS = 10_000;
/** WeatherAPI accepts 1 to 14 days; its free plan gives 3. */
const dayCountSchema = z.coerce.number().int().min(1).max(14).catch(3);

/** Percent-encodes everything but printable ASCII, because OkHttp on Android rejects it in a header value. */
function buildUserAgent(appVersion: string, contact: string): string {
  return `CarWashWeatherPlanner/${appVersion} ${contact}`.replace(/[^ -~]+/g, (text) => encodeURIComponent(text));
}

/** Returns the configured providers in the order in which to try them. */
export function createForecastProviders(options: ForecastProviderOptions): ForecastProvider[] {
  const { fetch, clock, appVersion, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const http = { fetch, timeoutMs };
  const apiKey = options.weatherApiKey?.trim();
  const dayCount = dayCountSchema.parse(options.weatherApiDayCount);
  const contact = options.contact?.trim();

  const providers: ForecastProvider[] = [];
  if (apiKey) providers.push(createWeatherApiClient({ http, clock, apiKey, dayCount }));
  if (contact) providers.push(createMetNorwayClient({ http, clock, userAgent: buildUserAgent(appVersion, contact) }));
  return providers;
}
