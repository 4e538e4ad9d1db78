import type { FilePicker, PickResult } from '../../../src/services/media/fileExchange';
import { type FileStorage, TEMPORARY_DIRECTORY } from '../../../src/services/storage/FileStorage';
import type { Simulator } from '../../simulator/Simulator';

const ANY_TYPE = '';
const PHOTO_TYPES = 'image/*,.heic,.heif';

export function createFakeFilePicker(simulator: Simulator, fileStorage: FileStorage): FilePicker {
  let pickedFileCount = 0;

  async function pickFile(acceptedTypes: string, maximumByteCount: number): Promise<PickResult> {
    const file = simulator.filesToPick.shift() ?? (await simulator.host.chooseFile(acceptedTypes));
    if (file === null) {
      return { status: 'cancelled' };
    }
    if (file.bytes.length > maximumByteCount) {
      return { status: 'too_large' };
    }
    pickedFileCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/picked-${pickedFileCount}`;
    await fileStorage.writeBytes(path, file.bytes);
    return { status: 'picked', file: { name: file.name, path, byteCount: file.bytes.length } };
  }

  return {
    pickFile: (maximumByteCount) => pickFile(ANY_TYPE, maximumByteCount),
    pickPhoto: (maximumByteCount) => pickFile(PHOTO_TYPES, maximumByteCount),

    async saveFile(path, mimeType) {
      const { cancelsSaving, isDiskFull } = simulator.getState();
      if (cancelsSaving) {
        return false;
      }
      if (isDiskFull) {
        throw new Error(`ENOSPC: no space left on device, copy '${path}'`);
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, bytes: await fileStorage.readBytes(path) };
      simulator.savedFiles.push(file);
      simulator.recordEvent('savedFile', name);
      simulator.host.exportFile(file, mimeType);
      return true;
    },
  };
}
