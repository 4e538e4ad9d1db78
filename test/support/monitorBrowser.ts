import type { BrowserContext } from '@playwright/test';

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return NETWORK_PROTOCOLS.includes(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Returns a list that receives each page error, console error and non-loopback request. */
export function monitorBrowser(context: BrowserContext): string[] {
  const errors: string[] = [];
  function checkUrl(url: string): void {
    if (isExternalUrl(url)) {
      errors.push(`Non-loopback request: ${url}`);
    }
  }

  context.on('weberror', (webError) =>
    errors.push(`Page error: ${webError.error().stack || webError.error().message}`),
  );
  context.on('console', (message) => {
    if (message.type() === 'error') {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
  return errors;
}
