import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import {
  GeoFileError,
  type GeoFileErrorCode,
  MAXIMUM_GEO_FILE_BYTE_COUNT,
} from '../../../core/geo-files/GeoFileError';
import { createObservable } from '../../../core/state/Observable';
import { runInSlices } from '../../../runtime/runInSlices';
import type { Runtime } from '../../../runtime/Runtime';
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

/** Takes a file from the picker to its preview. It never changes the store. */
export class ImportSession {
  readonly state = createObservable<ImportState>({ status: 'idle' });
  /** The fraction of the file that has been read, in [0, 1]. */
  readonly progress = createObservable(0);
  private controller = new AbortController();

  constructor(private readonly runtime: Pick<Runtime, 'services' | 'store'>) {}

  /** Never rejects; `state` has the outcome. A cancelled picker leaves `state` unchanged. */
  async chooseFile(): Promise<void> {
    try {
      const result = await this.runtime.services.filePicker.pickFile(MAXIMUM_GEO_FILE_BYTE_COUNT);
      if (result.status === 'too_large') {
        this.state.setValue({ status: 'refused', code: 'too_large', lineNumber: null });
      } else if (result.status === 'picked') {
        await this.readFile(result.file);
      }
    } catch (error) {
      this.state.setValue(
        error instanceof GeoFileError
          ? { status: 'refused', code: error.code, lineNumber: error.lineNumber }
          : { status: 'failed', cause: getErrorMessage(error) },
      );
    }
  }

  cancelReading(): void {
    this.controller.abort();
    this.state.setValue({ status: 'idle' });
  }

  private async readFile({ name: fileName, path }: PickedFile): Promise<void> {
    const { services, store } = this.runtime;
    this.controller = new AbortController();
    const { signal } = this.controller;
    const onProgress = this.progress.setValue;

    onProgress(0);
    this.state.setValue({ status: 'reading', fileName });
    const bytes = await services.fileStorage.readBytes(path);
    await services.fileStorage.deletePath(path);
    const work = planImport(bytes, store.targets.getValue(), {
      savedTracks: store.tracks.getValue(),
      defaultName: deriveCollectionName(fileName),
      importUnixTimeMs: services.clock.getUnixTimeMs(),
    });
    const plan = await runInSlices(work, { signal, onProgress });
    if (plan !== null) {
      this.state.setValue({ status: 'planned', fileName, plan });
    }
  }
}
