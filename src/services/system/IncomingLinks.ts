import type { Unsubscribe } from '../Unsubscribe';

/** The `geo:` links that other apps open with this one. */
export interface IncomingLinks {
  /** Calls `listener` with the link that launched the app, if any, and with each later link. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}
