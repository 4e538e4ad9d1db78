import { useEffect, useState } from 'react';

const LOAD_TIMEOUT_MS = 4000;

export interface HostedStyle {
  readonly url: string;
  readonly markLoaded: () => void;
  readonly markFailed: () => void;
}

/** Null without `url`, and once it has failed or timed out: a map draws nothing without a style. */
export function useHostedStyle(url: string | undefined): HostedStyle | null {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();

  useEffect(() => {
    if (url === undefined || url === loadedUrl) {
      return undefined;
    }
    const timer = setTimeout(() => setFailedUrl(url), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadedUrl, url]);

  if (url === undefined || url === failedUrl) {
    return null;
  }
  return { url, markLoaded: () => setLoadedUrl(url), markFailed: () => setFailedUrl(url) };
}
