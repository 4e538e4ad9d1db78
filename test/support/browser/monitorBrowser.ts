import type {
  BrowserContext,
  ConsoleMessage,
  Page,
  Request,
  WebError,
  WebSocket,
} from '@playwright/test';

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export function isExternalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return NETWORK_PROTOCOLS.includes(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

export interface BrowserMonitor {
  /** Receives each page error, console error and non-loopback request. */
  readonly errors: string[];
  readonly stopMonitoring: () => void;
}

export function monitorBrowser(context: BrowserContext): BrowserMonitor {
  const errors: string[] = [];

  function recordPageError(webError: WebError): void {
    errors.push(`Page error: ${webError.error().stack || webError.error().message}`);
  }

  function checkConsoleMessage(message: ConsoleMessage): void {
    if (message.type() === 'error') {
      errors.push(`Console error: ${message.text()}`);
    }
  }

  function checkRequest(request: Request | WebSocket): void {
    if (isExternalUrl(request.url())) {
      errors.push(`Non-loopback request: ${request.url()}`);
    }
  }

  function monitorPage(page: Page): void {
    page.on('websocket', checkRequest);
  }

  function stopMonitoring(): void {
    context.off('weberror', recordPageError);
    context.off('console', checkConsoleMessage);
    context.off('request', checkRequest);
    context.off('page', monitorPage);
    context.pages().forEach((page) => page.off('websocket', checkRequest));
  }

  context.on('weberror', recordPageError);
  context.on('console', checkConsoleMessage);
  context.on('request', checkRequest);
  context.on('page', monitorPage);
  context.pages().forEach(monitorPage);
  return { errors, stopMonitoring };
}
