import type { Clipboard } from '../../../src/services/system/Clipboard';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeClipboard(simulator: Simulator): Clipboard {
  return {
    readText: async () => simulator.getState().clipboardText,
    writeText(text) {
      simulator.setState({ clipboardText: text });
      simulator.recordEvent('clipboardWrite', text);
    },
  };
}
