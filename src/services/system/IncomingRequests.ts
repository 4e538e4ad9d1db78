import type { PickedFile } from '../media/fileExchange';
import type { Unsubscribe } from '../Unsubscribe';

/** In the order of the app icon's menu. Pinned shortcuts store an ID, so it never changes. */
export const QUICK_ACTION_IDS = ['markHere', 'backToCar', 'qibla'] as const;
export type QuickActionId = (typeof QUICK_ACTION_IDS)[number];

export interface QuickAction {
  readonly id: QuickActionId;
  readonly title: string;
}

/** Another app's file. The access to it ends with the process. */
export interface IncomingFile {
  readonly uri: string;
  /** As the sender declares it, which is often wrong or empty. */
  readonly mimeType: string;
}

export type IncomingRequest =
  | { readonly kind: 'file'; readonly file: IncomingFile }
  /** Android only. */
  | { readonly kind: 'text'; readonly text: string }
  /** Only the app's own icon can send it. `timestampMs` is the monotonic time of the tap. */
  | { readonly kind: 'quickAction'; readonly id: QuickActionId; readonly timestampMs: number };

/** What other apps open or share with this one, and the quick actions of its icon. */
export interface IncomingRequests {
  /** Delivers each request once, also those that arrived before the subscription. */
  subscribeToRequests(listener: (request: IncomingRequest) => void): Unsubscribe;
  /**
   * Copies `file` to `path`, a `FileStorage` path directly in `temporary/`. Resolves to null when
   * it exceeds `maximumByteCount`. After that or a rejection, the caller deletes `path`.
   */
  copyFile(file: IncomingFile, path: string, maximumByteCount: number): Promise<PickedFile | null>;
  setQuickActions(actions: readonly QuickAction[]): void;
}
