import type { Forecast } from './forecast';
import { HOUR_MS, MINUTE_MS } from './localTime';

export const FORECAST_AGE_LIMITS = { refreshAfterMin: 30, staleAfterHours: 12, expireAfterHours: 24 } as const;

/** Absolute, so that a forecast fetched "in the future" ages too after the phone's clock is set backwards. */
function getAgeMs(forecast: Forecast, nowMs: number): number {
  return Math.abs(nowMs - Date.parse(forecast.fetchedAt));
}

export function isRefreshDue(forecast: Forecast, nowMs: number): boolean {
  return getAgeMs(forecast, nowMs) > FORECAST_AGE_LIMITS.refreshAfterMin * MINUTE_MS;
}

export function isStale(forecast: Forecast, nowMs: number): boolean {
  return getAgeMs(forecast, nowMs) > FORECAST_AGE_LIMITS.staleAfterHours * HOUR_MS;
}

/** WeatherAPI.com's terms limit caching to 24 hours. A forecast from MET Norway is usable until its last hour ends. */
export function isExpired(forecast: Forecast, nowMs: number): boolean {
  if (nowMs >= Date.parse(forecast.horizonEnd)) return true;
  const ageMs = nowMs - Date.parse(forecast.fetchedAt);
  return forecast.source === 'primary' && ageMs > FORECAST_AGE_LIMITS.expireAfterHours * HOUR_MS;
}

export function hasHourAt(forecast: Forecast, instantMs: number): boolean {
  return forecast.hours.some((hour) => {
    const startMs = Date.parse(hour.time);
    return startMs <= instantMs && instantMs < startMs + HOUR_MS;
  });
}
