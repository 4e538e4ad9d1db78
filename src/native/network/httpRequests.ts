import { getErrorMessage } from '../../core/errors/getErrorMessage';

export const HTTP_OK = 200;
export const HTTP_NOT_FOUND = 404;
export const HTTP_TOO_MANY_REQUESTS = 429;

export interface HttpResponse<Body = string> {
  readonly status: number;
  readonly body: Body;
}

interface HttpFailure {
  readonly failure: 'timeout' | 'unreachable';
  readonly message: string;
}

/** A GET request without cookies. `timeoutMs` covers the body as well as the headers. */
async function fetchBody<Body>(
  url: string,
  timeoutMs: number,
  mimeType: string,
  readBody: (response: Response) => Promise<Body>,
): Promise<HttpResponse<Body> | HttpFailure> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      headers: { Accept: mimeType },
      credentials: 'omit',
      signal: controller.signal,
    });
    return { status: response.status, body: await readBody(response) };
  } catch (error) {
    return controller.signal.aborted
      ? { failure: 'timeout', message: `The server did not respond within ${timeoutMs} ms` }
      : { failure: 'unreachable', message: `The request failed: ${getErrorMessage(error)}` };
  } finally {
    clearTimeout(timer);
  }
}

export function fetchJsonText(url: string, timeoutMs: number): Promise<HttpResponse | HttpFailure> {
  return fetchBody(url, timeoutMs, 'application/json', (response) => response.text());
}

export function fetchBytes(
  url: string,
  timeoutMs: number,
): Promise<HttpResponse<ArrayBuffer> | HttpFailure> {
  return fetchBody(url, timeoutMs, '*/*', (response) => response.arrayBuffer());
}
