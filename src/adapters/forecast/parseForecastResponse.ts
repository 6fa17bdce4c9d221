import type { Forecast } from '../../domain/forecast';
import type { ForecastResult } from '../../services/forecastProvider';
import { isSuccessStatus, type TextResponse } from './requestText';

/** Converts a response to a result. `parseBody` throws on an invalid body. */
export function parseForecastResponse(response: TextResponse, parseBody: (body: unknown) => Forecast): ForecastResult {
  const { status, text } = response;
  if (!isSuccessStatus(status)) return { ok: false, failure: { kind: 'http_status', status } };
  try {
    return { ok: true, forecast: parseBody(JSON.parse(text)) };
  } catch {
    return { ok: false, failure: { kind: 'invalid_response' } };
  }
}
