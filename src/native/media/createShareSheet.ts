import type Share from 'react-native-share';

import type { ShareSheet } from '../../services/media/fileExchange';
import { type FileStorage, TEMPORARY_DIRECTORY } from '../../services/storage/FileStorage';
import type { PhonePlatform } from '../PhonePlatform';

export function createShareSheet(
  library: Pick<typeof Share, 'open'>,
  fileStorage: Pick<FileStorage, 'getUri'>,
  platform: PhonePlatform,
): ShareSheet {
  return {
    shareText: async (text) => {
      await library.open({ message: text, failOnCancel: false });
    },

    shareFile: async (path, mimeType, caption) => {
      // For a file outside its FileProvider's directories the library opens an empty sheet.
      if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
        throw new Error(`path must be below ${TEMPORARY_DIRECTORY}/, received "${path}"`);
      }
      const url = fileStorage.getUri(path);
      const { success } = await library.open({
        url,
        type: mimeType,
        ...(caption !== undefined && { message: caption }),
        failOnCancel: false,
      });
      if (success) {
        return 'sent';
      }
      // On Android, `success` is the recipient's activity result, which most apps never set.
      return platform === 'android' ? 'unknown' : 'cancelled';
    },
  };
}
