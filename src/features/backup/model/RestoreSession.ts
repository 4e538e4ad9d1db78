import { BackupError } from '../../../core/backup/BackupError';
import { MAXIMUM_BYTE_COUNTS } from '../../../core/backup/payloadLayout';
import type { Language } from '../../../core/locale/Language';
import { createObservable } from '../../../core/state/Observable';
import { type TaskContext, TaskRunner } from '../../../runtime/Task';
import type { PickedFile } from '../../../services/media/fileExchange';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import type { BackupContent } from './BackupContent';
import { type BackupFailure, classifyFailure } from './BackupFailure';
import { inspectBackupFile, type LockedFile, unlockBackupFile } from './BackupFile';
import { commitRestore, type RestoreDependencies } from './commitRestore';
import type { RestoreMode } from './planRestore';
import { readBackup } from './readBackup';

export interface LockedState {
  readonly status: 'locked';
  readonly file: LockedFile;
  readonly fileName: string;
  /** The text that the last attempt has shown to be wrong. */
  readonly wrongPassphrase: string | null;
}

export type RestoreState =
  | { readonly status: 'idle' | 'picking' | 'reading' | 'restoring' }
  | LockedState
  /** The whole file is valid, and the store is still unchanged. */
  | { readonly status: 'opened'; readonly content: BackupContent }
  /** A restore does not apply `backupLanguage`. */
  | { readonly status: 'restored'; readonly backupLanguage: Language }
  | { readonly status: 'failed'; readonly failure: BackupFailure };

/**
 * Takes a file from the picker to the store. No method rejects; `state` has the outcome. A method
 * that does not apply to the current status has no effect.
 */
export class RestoreSession {
  readonly state = createObservable<RestoreState>({ status: 'idle' });
  private readonly runner = new TaskRunner();
  /** In [0, 1]. Null during a step whose duration is unknown. */
  readonly progress = this.runner.progress;
  private readonly temporaryPaths: string[] = [];
  private currentStep: Promise<unknown> = Promise.resolve();

  constructor(private readonly runtime: RestoreDependencies) {}

  async chooseFile(): Promise<void> {
    const state = this.state.getValue();
    if (state.status === 'idle' || state.status === 'locked' || state.status === 'failed') {
      await this.runStep('picking', async () => (await this.pickFile()) ?? state);
    }
  }

  /** Takes over a file that another app has sent. */
  async openFile(file: PickedFile): Promise<void> {
    if (this.state.getValue().status === 'idle') {
      await this.runStep('picking', () => this.inspectFile(file));
    }
  }

  async unlockFile(passphrase: string): Promise<void> {
    const state = this.state.getValue();
    if (state.status === 'locked') {
      await this.runStep('reading', (context) => this.readFile(state, passphrase, context));
    }
  }

  async restoreBackup(mode: RestoreMode): Promise<void> {
    const state = this.state.getValue();
    if (state.status === 'opened') {
      await this.runStep('restoring', async () => {
        await commitRestore(this.runtime, state.content, mode);
        await this.deleteTemporaryFiles();
        return {
          status: 'restored',
          backupLanguage: state.content.manifest.values.settings.language,
        };
      });
    }
  }

  /** Cancels reading, lets a commit finish and deletes the temporary files. It ends the session. */
  async closeSession(): Promise<void> {
    this.runner.cancelTask();
    await this.currentStep;
    await this.deleteTemporaryFiles();
  }

  private runStep(
    status: 'picking' | 'reading' | 'restoring',
    computeNextState: (context: TaskContext) => Promise<RestoreState>,
  ): Promise<unknown> {
    this.state.setValue({ status });
    this.currentStep = this.runner
      .runTask((context) => computeNextState(context).then(this.state.setValue))
      .catch(async (error) => {
        await this.deleteTemporaryFiles();
        this.state.setValue({ status: 'failed', failure: classifyFailure(error) });
      });
    return this.currentStep;
  }

  /** Resolves to null when the user cancels the picker. */
  private async pickFile(): Promise<LockedState | null> {
    const { services } = this.runtime;
    const result = await services.filePicker.pickFile(MAXIMUM_BYTE_COUNTS.file);
    if (result.status === 'cancelled') {
      return null;
    }
    if (result.status === 'too_large') {
      throw new BackupError('too_large', `The file exceeds ${MAXIMUM_BYTE_COUNTS.file} bytes`);
    }
    return this.inspectFile(result.file);
  }

  private async inspectFile(pickedFile: PickedFile): Promise<LockedState> {
    await this.deleteTemporaryFiles();
    this.temporaryPaths.push(pickedFile.path);
    const file = await inspectBackupFile(this.runtime.services, pickedFile);
    return { status: 'locked', file, fileName: pickedFile.name, wrongPassphrase: null };
  }

  private async readFile(
    state: LockedState,
    passphrase: string,
    context: TaskContext,
  ): Promise<RestoreState> {
    const { services, store } = this.runtime;
    const file = await unlockBackupFile(services, state.file, passphrase);
    if (file === null) {
      return { ...state, wrongPassphrase: passphrase };
    }
    const stagingDirectory = `${TEMPORARY_DIRECTORY}/restore-${store.createId()}`;
    this.temporaryPaths.push(stagingDirectory);
    const content = await readBackup(services, { file, stagingDirectory }, context);
    // This frees space for the SQL transaction.
    await services.fileStorage.deletePath(file.path);
    return { status: 'opened', content };
  }

  /** Never rejects: the next launch deletes what remains. */
  private async deleteTemporaryFiles(): Promise<void> {
    for (const path of this.temporaryPaths.splice(0)) {
      await this.runtime.services.fileStorage.deletePath(path).catch(console.error);
    }
  }
}
