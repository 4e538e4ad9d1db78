import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import {
  GeoFileError,
  type GeoFileErrorCode,
  MAXIMUM_GEO_FILE_BYTE_COUNT,
} from '../../../core/geo-files/GeoFileError';
import { createObservable } from '../../../core/state/Observable';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices, type TaskContext, TaskRunner } from '../../../runtime/Task';
import type { PickedFile } from '../../../services/media/fileExchange';
import { deriveCollectionName } from './commitImport';
import { type ImportPlan, planImport } from './planImport';

export type ImportState =
  | { readonly status: 'idle' }
  | { readonly status: 'reading'; readonly fileName: string }
  | { readonly status: 'planned'; readonly fileName: string; readonly plan: ImportPlan }
  | {
      readonly status: 'refused';
      readonly code: GeoFileErrorCode;
      readonly lineNumber: number | null;
    }
  /** The picker or the storage failed. */
  | { readonly status: 'failed'; readonly cause: string };

/** Takes a file from the picker or another app to its preview. It never changes the store. */
export class ImportSession {
  readonly state = createObservable<ImportState>({ status: 'idle' });
  private readonly runner = new TaskRunner();
  readonly progress = this.runner.progress;

  constructor(private readonly runtime: Pick<Runtime, 'services' | 'store'>) {}

  /** Never rejects; `state` has the outcome. A cancelled picker leaves `state` unchanged. */
  async chooseFile(): Promise<void> {
    try {
      const result = await this.runtime.services.filePicker.pickFile(MAXIMUM_GEO_FILE_BYTE_COUNT);
      if (result.status === 'too_large') {
        this.state.setValue({ status: 'refused', code: 'too_large', lineNumber: null });
      } else if (result.status === 'picked') {
        await this.openFile(result.file);
      }
    } catch (error) {
      this.reportError(error);
    }
  }

  /** Takes over the temporary `file`. Never rejects. */
  async openFile(file: PickedFile): Promise<void> {
    await this.runner
      .runTask((context) => this.readFile(file, context))
      .catch((error) => this.reportError(error));
  }

  cancelReading(): void {
    this.runner.cancelTask();
    this.state.setValue({ status: 'idle' });
  }

  private reportError(error: unknown): void {
    this.state.setValue(
      error instanceof GeoFileError
        ? { status: 'refused', code: error.code, lineNumber: error.lineNumber }
        : { status: 'failed', cause: getErrorMessage(error) },
    );
  }

  private async readFile(
    { name: fileName, path }: PickedFile,
    context: TaskContext,
  ): Promise<void> {
    const { services, store } = this.runtime;
    this.state.setValue({ status: 'reading', fileName });
    const bytes = await services.fileStorage.readBytes(path);
    await services.fileStorage.deletePath(path);
    const work = planImport(bytes, store.targets.getValue(), {
      savedTracks: store.tracks.getValue(),
      defaultName: deriveCollectionName(fileName),
      importUnixTimeMs: services.clock.getUnixTimeMs(),
    });
    const plan = await runInSlices(work, context);
    this.state.setValue({ status: 'planned', fileName, plan });
  }
}
