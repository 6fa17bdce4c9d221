// Answers in both providers' shapes from a synthetic forecast. The dev entry runs it too, so it uses no Node or Jest API.
import type { Fetch } from '../../src/adapters/forecast/requestText';
import type { Forecast } from '../../src/domain/forecast';
import { MINUTE_MS } from '../../src/domain/localTime';
import type { Coordinates } from '../../src/domain/place';
import type { Clock } from '../../src/services/clock';
import { buildMetNorwayBody } from './metNorwayBody';
import { buildWeatherApiBody } from './weatherApiBody';

export type ProviderName = 'weatherApi' | 'metNorway';

type MockResponse = { type: 'response'; status: number; body: string; headers?: Record<string, string> };

/** `stalled_body` and `cut_off_body` send status 200 and the start of a body, then hang or drop the connection. */
export type Fault =
  { type: 'network' } | { type: 'no_answer' } | { type: 'stalled_body' } | { type: 'cut_off_body' } | MockResponse;

/** Header names are in lower case. */
type RecordedRequest = { provider: ProviderName; url: string; headers: Record<string, string> };

type MockWeatherOptions = {
  clock: Clock;
  getWeather: (coordinates: Coordinates) => Promise<{ forecast: Forecast; timeZone: string }>;
};

export type MockWeatherService = ReturnType<typeof createMockWeatherService>;

const MET_NORWAY_EXPIRY_MS = 30 * MINUTE_MS;

export function getProviderName(url: string): ProviderName {
  const { origin, pathname } = new URL(url);
  const endpoint = origin + pathname;
  if (endpoint === 'https://api.weatherapi.com/v1/forecast.json') return 'weatherApi';
  if (endpoint === 'https://api.met.no/weatherapi/locationforecast/2.0/complete') return 'metNorway';
  throw new RangeError(`endpoint "${endpoint}" belongs to no forecast provider`);
}

function createJsonResponse(status: number, body: unknown, headers: Record<string, string> = {}): MockResponse {
  const jsonHeaders = { 'Content-Type': 'application/json', ...headers };
  return { type: 'response', status, body: JSON.stringify(body), headers: jsonHeaders };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('The request was aborted'))),
  );
}

export function createMockWeatherService({ clock, getWeather }: MockWeatherOptions) {
  const requests: RecordedRequest[] = [];
  const faults: Record<ProviderName, Fault | null> = { weatherApi: null, metNorway: null };
  let revision = { hoursJson: '', modifiedAtMs: 0 };

  /** Changes whenever the weather does, even while the clock stands still. */
  function getLastModified(forecast: Forecast): string {
    const hoursJson = JSON.stringify(forecast.hours);
    if (hoursJson !== revision.hoursJson) {
      revision = { hoursJson, modifiedAtMs: Math.max(clock.getNow().getTime(), revision.modifiedAtMs + 1000) };
    }
    return new Date(revision.modifiedAtMs).toUTCString();
  }

  async function answerWeatherApi(query: URLSearchParams): Promise<MockResponse> {
    if (!query.get('key')) return createJsonResponse(401, { error: { code: 1002, message: 'No API key.' } });
    const [lat, lon] = (query.get('q') ?? '').split(',');
    const { forecast, timeZone } = await getWeather({ lat: Number(lat), lon: Number(lon) });
    const dayCount = Number(query.get('days'));
    return createJsonResponse(200, buildWeatherApiBody(forecast, { timeZone, now: clock.getNow(), dayCount }));
  }

  async function answerMetNorway(query: URLSearchParams, headers: Record<string, string>): Promise<MockResponse> {
    if (!/^\S+\/\S+ \S/.test(headers['user-agent'] ?? '')) return { type: 'response', status: 403, body: 'Forbidden' };
    const { forecast } = await getWeather({ lat: Number(query.get('lat')), lon: Number(query.get('lon')) });
    const now = clock.getNow();
    const cacheHeaders = {
      Expires: new Date(now.getTime() + MET_NORWAY_EXPIRY_MS).toUTCString(),
      'Last-Modified': getLastModified(forecast),
    };
    if (headers['if-modified-since'] === cacheHeaders['Last-Modified']) {
      return { type: 'response', status: 304, body: '', headers: cacheHeaders };
    }
    return createJsonResponse(200, buildMetNorwayBody(forecast, now), cacheHeaders);
  }

  /** Records the request and returns what the transport (`fetch` below, or the loopback server) must do. */
  async function handleRequest(url: string, requestHeaders: Record<string, string>): Promise<MockResponse | Fault> {
    const provider = getProviderName(url);
    const headers = Object.fromEntries(
      Object.entries(requestHeaders).map(([name, value]) => [name.toLowerCase(), value]),
    );
    requests.push({ provider, url, headers });
    const query = new URL(url).searchParams;
    return faults[provider] ?? (provider === 'weatherApi' ? answerWeatherApi(query) : answerMetNorway(query, headers));
  }

  const fetch: Fetch = async (url, { headers, signal }) => {
    const reply = await handleRequest(url, headers);
    switch (reply.type) {
      case 'network':
        throw new TypeError('Network request failed');
      case 'no_answer':
        return rejectOnAbort(signal);
      case 'stalled_body':
        return { status: 200, headers: new Headers(), text: () => rejectOnAbort(signal) };
      case 'cut_off_body':
        return { status: 200, headers: new Headers(), text: () => Promise.reject(new TypeError('Connection closed')) };
      case 'response':
        return { status: reply.status, headers: new Headers(reply.headers), text: () => Promise.resolve(reply.body) };
    }
  };

  function setFault(provider: ProviderName, fault: Fault | null): void {
    faults[provider] = fault;
  }

  return { fetch, handleRequest, requests, setFault };
}
