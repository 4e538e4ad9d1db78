import type { FileStorage } from '../../../src/services/storage/FileStorage';
import type { IncomingRequests } from '../../../src/services/system/IncomingRequests';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeIncomingRequests(
  { otherApps, resources }: Simulator,
  fileStorage: FileStorage,
): IncomingRequests {
  return {
    subscribeToRequests(listener) {
      const deliverRequests = (): void => otherApps.takeRequests().forEach(listener);
      const unsubscribe = otherApps.additions.subscribe(deliverRequests);
      deliverRequests();
      return resources.trackResource('incomingRequests', unsubscribe);
    },

    async copyFile({ uri }, path, maximumByteCount) {
      const { name, bytes } = otherApps.takeFile(uri);
      if (bytes.length > maximumByteCount) {
        return null;
      }
      await fileStorage.writeBytes(path, bytes);
      return { name, path, byteCount: bytes.length };
    },

    setQuickActions(actions) {
      otherApps.quickActions = actions;
    },
  };
}
