import type { Forecast } from '../../domain/forecast';
import { MINUTE_MS } from '../../domain/localTime';
import { type Place, roundCoordinates } from '../../domain/place';
import type { Clock } from '../../services/clock';
import type { ForecastProvider, ForecastResult } from '../../services/forecastProvider';
import { parseMetNorwayResponse } from './metNorway';
import { applyCacheHeaders, isReusable, isUnexpired } from './metNorwayCache';
import { parseForecastResponse } from './parseForecastResponse';
import { type HttpOptions, requestText, type TextResponse } from './requestText';

type MetNorwayOptions = { http: HttpOptions; clock: Clock; userAgent: string };
type Backoff = { startMs: number; endMs: number };

const ENDPOINT = 'https://api.met.no/weatherapi/locationforecast/2.0/complete';
const NOT_MODIFIED = 304;
const TOO_MANY_REQUESTS = 429;
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;

/** Lasts for the seconds in `Retry-After`, within the two limits. */
function createBackoff({ headers }: TextResponse, nowMs: number): Backoff {
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000 || 0;
  return { startMs: nowMs, endMs: nowMs + Math.min(Math.max(retryAfterMs, MIN_BACKOFF_MS), MAX_BACKOFF_MS) };
}

export function createMetNorwayClient({ http, clock, userAgent }: MetNorwayOptions): ForecastProvider {
  // The stored forecast is replaced by a WeatherAPI answer or a change of place, while `Expires` still applies.
  const recentForecastsByPlaceId = new Map<string, Forecast>();
  let backoff: Backoff | null = null;

  function storeRecentForecast(forecast: Forecast, nowMs: number): void {
    for (const [placeId, recentForecast] of recentForecastsByPlaceId) {
      if (!isUnexpired(recentForecast, nowMs)) recentForecastsByPlaceId.delete(placeId);
    }
    recentForecastsByPlaceId.set(forecast.placeId, forecast);
  }

  async function requestForecast(place: Place, previousForecast: Forecast | undefined): Promise<ForecastResult> {
    const { lat, lon } = roundCoordinates(place);
    const lastModified = previousForecast?.httpCache?.lastModified;
    const headers = { 'User-Agent': userAgent, ...(lastModified ? { 'If-Modified-Since': lastModified } : {}) };
    const textResult = await requestText({ url: `${ENDPOINT}?lat=${lat}&lon=${lon}`, headers }, http);
    if (!textResult.ok) return textResult;

    const { response } = textResult;
    const now = clock.getNow();
    if (response.status === TOO_MANY_REQUESTS) backoff = createBackoff(response, now.getTime());
    const result: ForecastResult =
      response.status === NOT_MODIFIED && previousForecast
        ? { ok: true, forecast: { ...previousForecast, fetchedAt: now.toISOString() } }
        : parseForecastResponse(response, (body) => parseMetNorwayResponse(body, place, now));
    if (!result.ok) return result;

    const forecast = applyCacheHeaders(result.forecast, response);
    storeRecentForecast(forecast, now.getTime());
    return { ok: true, forecast };
  }

  return {
    async fetchForecast(place, cachedForecast) {
      const nowMs = clock.getNow().getTime();
      const previousForecast = [recentForecastsByPlaceId.get(place.id), cachedForecast ?? undefined].find(
        (forecast) => forecast && isReusable(forecast, nowMs),
      );
      if (previousForecast && isUnexpired(previousForecast, nowMs)) {
        storeRecentForecast(previousForecast, nowMs);
        return { ok: true, forecast: previousForecast };
      }
      if (backoff && nowMs >= backoff.startMs && nowMs < backoff.endMs) {
        return { ok: false, failure: { kind: 'http_status', status: TOO_MANY_REQUESTS } };
      }
      return requestForecast(place, previousForecast);
    },
  };
}
