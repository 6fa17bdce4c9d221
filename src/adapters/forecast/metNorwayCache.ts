import type { Forecast } from '../../domain/forecast';
import { hasHourAt } from '../../domain/forecastAge';
import { HOUR_MS, toIsoString } from '../../domain/localTime';
import { isPlausibleInstant } from './normalizeHours';
import type { TextResponse } from './requestText';

/** `Expires` is normally about 30 minutes ahead. The cap keeps a wrong header from suspending requests for long. */
const MAX_REUSE_MS = 2 * HOUR_MS;

function parseHttpDate(header: string | null): string | null {
  const instantMs = Date.parse(header ?? '');
  return isPlausibleInstant(instantMs) ? toIsoString(instantMs) : null;
}

/** Returns `forecast` with the response's cache headers. A 304 may omit `Last-Modified`, which then stays as it was. */
export function applyCacheHeaders(forecast: Forecast, { headers }: TextResponse): Forecast {
  const lastModified = headers.get('Last-Modified') ?? forecast.httpCache?.lastModified ?? null;
  return { ...forecast, httpCache: { expiresAt: parseHttpDate(headers.get('Expires')), lastModified } };
}

/** A `fetchedAt` after `nowMs` means that the clock was set back, and counts as expired. */
export function isUnexpired({ fetchedAt, httpCache }: Forecast, nowMs: number): boolean {
  if (!httpCache?.expiresAt) return false;
  const ageMs = nowMs - Date.parse(fetchedAt);
  return ageMs >= 0 && ageMs < MAX_REUSE_MS && nowMs < Date.parse(httpCache.expiresAt);
}

/** A forecast without the current hour is a failure, so reusing or revalidating it would block the next refresh. */
export function isReusable(forecast: Forecast, nowMs: number): boolean {
  return forecast.source === 'fallback' && hasHourAt(forecast, nowMs);
}
