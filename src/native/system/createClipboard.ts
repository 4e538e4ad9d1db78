import type ClipboardLibrary from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../../services/system/Clipboard';

export function createClipboard(
  library: Pick<typeof ClipboardLibrary, 'getString' | 'setString'>,
): Clipboard {
  return {
    readText: () => library.getString(),
    writeText: (text) => library.setString(text),
  };
}
