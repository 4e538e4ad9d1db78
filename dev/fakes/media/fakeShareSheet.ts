import type { ShareSheet } from '../../../src/services/media/fileExchange';
import { type FileStorage, TEMPORARY_DIRECTORY } from '../../../src/services/storage/FileStorage';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeShareSheet(simulator: Simulator, fileStorage: FileStorage): ShareSheet {
  return {
    shareText: async (text) => simulator.recordEvent('sharedText', text),

    async shareFile(path, mimeType, caption) {
      if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
        throw new Error(`path must be below ${TEMPORARY_DIRECTORY}/, received "${path}"`);
      }
      const { shareOutcome } = simulator.getState();
      if (shareOutcome === 'cancelled') {
        return shareOutcome;
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      const file = { name, bytes: await fileStorage.readBytes(path) };
      simulator.sharedFiles.push(file);
      simulator.recordEvent('sharedFile', name);
      if (caption !== undefined) {
        simulator.recordEvent('sharedText', caption);
      }
      simulator.host.exportFile(file, mimeType);
      return shareOutcome;
    },
  };
}
