import type { ForecastFailure } from '../../services/forecastProvider';

type ResponseHeaders = { get(name: string): string | null };

/** The subset of `fetch` that the clients use. On phones the global is expo/fetch, which ignores the `cache` option. */
export type Fetch = (
  url: string,
  init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
) => Promise<{ status: number; headers: ResponseHeaders; text(): Promise<string> }>;

export type HttpOptions = { fetch: Fetch; timeoutMs: number };
type HttpRequest = { url: string; headers: Record<string, string> };
/** `text` is empty unless the status is 2xx. */
export type TextResponse = { status: number; headers: ResponseHeaders; text: string };
type TextResult = { ok: true; response: TextResponse } | { ok: false; failure: ForecastFailure };

const MAX_BODY_LENGTH = 2_000_000;

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

async function readResponse(fetch: Fetch, request: HttpRequest, signal: AbortSignal): Promise<TextResult> {
  try {
    // expo/fetch stores and sends cookies unless `credentials` is "omit".
    const response = await fetch(request.url, { headers: request.headers, credentials: 'omit', signal });
    const { status, headers } = response;
    if (!isSuccessStatus(status)) return { ok: true, response: { status, headers, text: '' } };

    // Content-Length is absent from a chunked response and understates a compressed one, so the text is measured too.
    const text = Number(headers.get('Content-Length')) > MAX_BODY_LENGTH ? null : await response.text();
    if (text === null || text.length > MAX_BODY_LENGTH) return { ok: false, failure: { kind: 'invalid_response' } };
    return { ok: true, response: { status, headers, text } };
  } catch {
    // The error is discarded because its message can contain the URL.
    return { ok: false, failure: { kind: 'network' } };
  }
}

/** Sends a GET request. Never rejects, and settles within `timeoutMs` even if `fetch` ignores the abort signal. */
export async function requestText(request: HttpRequest, { fetch, timeoutMs }: HttpOptions): Promise<TextResult> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<TextResult>((resolve) => {
    timer = setTimeout(() => resolve({ ok: false, failure: { kind: 'timeout' } }), timeoutMs);
  });

  const result = await Promise.race([readResponse(fetch, request, controller.signal), timeout]);
  clearTimeout(timer);
  // Cancels the transfer of a body that was not read to its end.
  if (!result.ok || !isSuccessStatus(result.response.status)) controller.abort();
  return result;
}
