import { createObservable } from '../../../core/state/Observable';
import { deliverFile, type DeliveryMethod, type ExportedFile } from '../../../runtime/exportFile';
import { type TaskContext, TaskRunner, throwIfAborted } from '../../../runtime/Task';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import { type BackupFailure, classifyFailure } from './BackupFailure';
import { BACKUP_EXTENSION } from './BackupFile';
import { collectBackupContent, type ExportDependencies } from './collectBackupContent';
import { writeBackup } from './writeBackup';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const MIME_TYPE = 'application/octet-stream';

interface ExportedBackup extends ExportedFile {
  readonly unixTimeMs: number;
}

export type ExportState =
  | { readonly status: 'idle' | 'writing' }
  /** `written`: the file has not left the app. `unconfirmed`: only the user knows whether it has. */
  | { readonly status: 'written' | 'unconfirmed' | 'sent' | 'saved'; readonly file: ExportedBackup }
  | { readonly status: 'failed'; readonly failure: BackupFailure };

/** Takes the store to a saved or shared file. No method rejects; `state` has the outcome. */
export class ExportSession {
  readonly state = createObservable<ExportState>({ status: 'idle' });
  private readonly runner = new TaskRunner();
  /** In [0, 1]. Null during validation and key derivation. */
  readonly progress = this.runner.progress;

  constructor(private readonly runtime: ExportDependencies) {}

  /**
   * A shared file stays until the next export or launch, because its recipient can read it after
   * the sheet closes.
   */
  async exportBackup(passphrase: string): Promise<void> {
    if (this.state.getValue().status === 'writing') {
      return;
    }
    this.state.setValue({ status: 'writing' });
    try {
      const file = await this.runner.runTask((context) => this.writeFile(passphrase, context));
      if (file !== null) {
        this.state.setValue({ status: 'written', file });
      }
    } catch (error) {
      this.state.setValue({ status: 'failed', failure: classifyFailure(error) });
    }
  }

  /** Opens the save dialog or the share sheet. It has no effect unless the status is `written`. */
  async deliverBackup(method: DeliveryMethod): Promise<void> {
    const state = this.state.getValue();
    if (state.status !== 'written') {
      return;
    }
    try {
      const outcome = await deliverFile(this.runtime.services, state.file, method);
      if (outcome === 'unknown') {
        this.state.setValue({ status: 'unconfirmed', file: state.file });
      } else if (outcome !== 'cancelled') {
        this.recordDelivery(outcome, state.file);
      }
    } catch (error) {
      this.state.setValue({ status: 'failed', failure: classifyFailure(error) });
    }
  }

  /** The user's answer in the status `unconfirmed`. */
  resolveDelivery(wasSent: boolean): void {
    const state = this.state.getValue();
    if (state.status !== 'unconfirmed') {
      return;
    }
    if (wasSent) {
      this.recordDelivery('sent', state.file);
    } else {
      this.state.setValue({ status: 'written', file: state.file });
    }
  }

  cancelExport(): void {
    this.runner.cancelTask();
    this.state.setValue({ status: 'idle' });
  }

  private recordDelivery(status: 'sent' | 'saved', file: ExportedBackup): void {
    this.runtime.store.lastBackupTimeMs.setValue(file.unixTimeMs);
    this.state.setValue({ status, file });
  }

  /** Leaves no file after a failure or a cancellation. */
  private async writeFile(passphrase: string, context: TaskContext): Promise<ExportedBackup> {
    const { services, store } = this.runtime;
    // A cancelled export can still be deriving its key, so each export has its own directory.
    const directory = `${EXPORT_DIRECTORY}/${store.createId()}`;
    try {
      await services.fileStorage.deletePath(EXPORT_DIRECTORY);
      const content = await collectBackupContent(this.runtime, context.signal);
      const { createdAt } = content.manifest;
      // Such as 2027-01-15T2041Z. File names cannot contain a colon.
      const timeText = `${createdAt.slice(0, 16).replace(':', '')}Z`;
      const name = `offline-navigation-${timeText}${BACKUP_EXTENSION}`;
      const path = `${directory}/${name}`;
      await writeBackup(services, { content, path, passphrase }, context);
      throwIfAborted(context.signal);
      return { name, path, mimeType: MIME_TYPE, unixTimeMs: Date.parse(createdAt) };
    } catch (error) {
      await services.fileStorage.deletePath(directory).catch(console.error);
      throw error;
    }
  }
}
