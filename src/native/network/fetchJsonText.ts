import { getErrorMessage } from '../../core/errors/getErrorMessage';

export interface HttpResponse {
  readonly status: number;
  readonly body: string;
}

interface HttpFailure {
  readonly failure: 'timeout' | 'unreachable';
  readonly message: string;
}

/** A GET request without cookies. `timeoutMs` covers the body as well as the headers. */
export async function fetchJsonText(
  url: string,
  timeoutMs: number,
): Promise<HttpResponse | HttpFailure> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      headers: { Accept: 'application/json' },
      credentials: 'omit',
      signal: controller.signal,
    });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    return controller.signal.aborted
      ? { failure: 'timeout', message: `The server did not respond within ${timeoutMs} ms` }
      : { failure: 'unreachable', message: `The request failed: ${getErrorMessage(error)}` };
  } finally {
    clearTimeout(timer);
  }
}
