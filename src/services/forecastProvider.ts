import type { Forecast } from '../domain/forecast';
import type { Place } from '../domain/place';

/** A failure holds no URL, because a URL holds the API key and the coordinates. */
export type ForecastFailure =
  { kind: 'network' } | { kind: 'timeout' } | { kind: 'http_status'; status: number } | { kind: 'invalid_response' };

export type ForecastResult = { ok: true; forecast: Forecast } | { ok: false; failure: ForecastFailure };

export interface ForecastProvider {
  /** Never rejects. `cachedForecast` is the stored forecast for the same `place`, from any provider. */
  fetchForecast(place: Place, cachedForecast: Forecast | null): Promise<ForecastResult>;
}
