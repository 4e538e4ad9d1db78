import { createObservable } from '../../../core/state/Observable';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import { type BackupFailure, classifyFailure } from './BackupFailure';
import { type BackupTask, throwIfCancelled } from './BackupTask';
import { collectBackupContent, type ExportDependencies } from './collectBackupContent';
import { writeBackup } from './writeBackup';

const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
export const BACKUP_EXTENSION = '.navbackup';
const MIME_TYPE = 'application/octet-stream';

interface ExportedFile {
  readonly name: string;
  readonly path: string;
  readonly unixTimeMs: number;
}

export type ExportState =
  | { readonly status: 'idle' | 'writing' }
  /** `written` means that no app has received the file yet. */
  | { readonly status: 'written' | 'shared'; readonly file: ExportedFile }
  | { readonly status: 'failed'; readonly failure: BackupFailure };

/** Takes the store to a file in the share sheet. No method rejects; `state` has the outcome. */
export class ExportSession {
  readonly state = createObservable<ExportState>({ status: 'idle' });
  /** In [0, 1]. Null during validation and key derivation. */
  readonly progress = createObservable<number | null>(null);
  private controller = new AbortController();

  constructor(private readonly runtime: ExportDependencies) {}

  /**
   * A shared file stays until the next export or launch, because its recipient can read it after
   * the sheet closes.
   */
  async exportBackup(passphrase: string): Promise<void> {
    if (this.state.getValue().status === 'writing') {
      return;
    }
    const { services, store } = this.runtime;
    // A cancelled export can still be deriving its key, so each export has its own directory.
    const directory = `${EXPORT_DIRECTORY}/${store.createId()}`;
    this.controller = new AbortController();
    const task = { signal: this.controller.signal, onProgress: this.progress.setValue };
    this.progress.setValue(null);
    this.state.setValue({ status: 'writing' });
    try {
      await services.fileStorage.deletePath(EXPORT_DIRECTORY);
      const file = await this.writeFile(directory, passphrase, task);
      throwIfCancelled(task);
      this.state.setValue({ status: 'written', file });
    } catch (error) {
      await services.fileStorage.deletePath(directory).catch(console.error);
      if (!task.signal.aborted) {
        this.state.setValue({ status: 'failed', failure: classifyFailure(error) });
      }
      return;
    }
    await this.shareBackup();
  }

  /** Opens the share sheet. It has no effect unless the status is `written`. */
  async shareBackup(): Promise<void> {
    const { services, store } = this.runtime;
    const state = this.state.getValue();
    if (state.status !== 'written') {
      return;
    }
    try {
      if (await services.shareSheet.shareFile(state.file.path, MIME_TYPE)) {
        store.lastBackupTimeMs.setValue(state.file.unixTimeMs);
        this.state.setValue({ status: 'shared', file: state.file });
      }
    } catch (error) {
      this.state.setValue({ status: 'failed', failure: classifyFailure(error) });
    }
  }

  cancelExport(): void {
    this.controller.abort();
    this.state.setValue({ status: 'idle' });
  }

  private async writeFile(
    directory: string,
    passphrase: string,
    task: BackupTask,
  ): Promise<ExportedFile> {
    const content = await collectBackupContent(this.runtime, task);
    const { createdAt } = content.manifest;
    // Such as 2027-01-15T2041Z. File names cannot contain a colon.
    const timeText = `${createdAt.slice(0, 16).replace(':', '')}Z`;
    const name = `offline-navigation-${timeText}${BACKUP_EXTENSION}`;
    const path = `${directory}/${name}`;
    await writeBackup(this.runtime.services, { content, path, passphrase }, task);
    return { name, path, unixTimeMs: Date.parse(createdAt) };
  }
}
