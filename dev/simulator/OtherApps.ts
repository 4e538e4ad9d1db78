import { createEventEmitter } from '../../src/core/state/EventStream';
import type {
  IncomingRequest,
  QuickAction,
  QuickActionId,
} from '../../src/services/system/IncomingRequests';
import type { NamedFile } from './SimulatorHost';

/** The launcher and the apps that send content. Their requests wait until the app takes them. */
export class OtherApps {
  readonly additions = createEventEmitter<void>();
  /** The menu of the app's icon. */
  quickActions: readonly QuickAction[] = [];

  private readonly requests: IncomingRequest[] = [];
  private readonly filesByUri = new Map<string, NamedFile>();
  private fileCount = 0;

  constructor(private readonly getMonotonicTimeMs: () => number) {}

  /** Like a chat app, it reveals neither the name nor the type in the request. */
  sendFile(file: NamedFile): void {
    this.fileCount += 1;
    const uri = `content://chat/${this.fileCount}`;
    this.filesByUri.set(uri, file);
    this.addRequest({ kind: 'file', file: { uri, mimeType: 'application/octet-stream' } });
  }

  sendText(text: string): void {
    this.addRequest({ kind: 'text', text });
  }

  pressQuickAction(id: QuickActionId): void {
    this.addRequest({ kind: 'quickAction', id, timestampMs: this.getMonotonicTimeMs() });
  }

  /** Ends the access to the files that the app has not read yet. */
  revokeFileAccess(): void {
    this.filesByUri.clear();
  }

  takeRequests(): IncomingRequest[] {
    return this.requests.splice(0);
  }

  /** Each URI can be read once. */
  takeFile(uri: string): NamedFile {
    const file = this.filesByUri.get(uri);
    if (file === undefined) {
      throw new Error(`Permission Denial: reading ${uri}`);
    }
    this.filesByUri.delete(uri);
    return file;
  }

  private addRequest(request: IncomingRequest): void {
    this.requests.push(request);
    this.additions.emitEvent();
  }
}
