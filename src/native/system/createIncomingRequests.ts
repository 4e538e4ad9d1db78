import type * as FileSystem from '@dr.pogodin/react-native-fs';

import { TEMPORARY_DIRECTORY } from '../../services/storage/FileStorage';
import {
  type IncomingRequest,
  type IncomingRequests,
  QUICK_ACTION_IDS,
} from '../../services/system/IncomingRequests';
import type { Permissions } from '../../services/system/Permissions';
import type { PhonePlatform } from '../PhonePlatform';
import type { NativeIncomingRequest, Spec } from '../specs/NativeIncomingRequests';
import type { DataDirectory } from '../storage/createDataDirectory';
import { subscribeToEvent } from '../subscribeToEvent';

/** With a `file:` URI, an Android app could name one of this app's private files. */
const URI_PREFIXES = { android: 'content://', ios: 'file://' };

interface IncomingRequestDependencies {
  readonly nativeModule: Spec;
  readonly fileSystem: Pick<typeof FileSystem, 'mkdir'>;
  readonly dataDirectory: DataDirectory;
  readonly permissions: Permissions;
  readonly platform: PhonePlatform;
}

/** Returns null for an unknown quick action, such as one that another release has pinned. */
function convertRequest(request: NativeIncomingRequest): IncomingRequest | null {
  const { kind, value, mimeType, timestampMs } = request;
  if (kind === 'file') {
    return { kind, file: { uri: value, mimeType } };
  }
  if (kind === 'text') {
    return { kind, text: value };
  }
  const id = QUICK_ACTION_IDS.find((knownId) => knownId === value);
  return id === undefined ? null : { kind: 'quickAction', id, timestampMs };
}

export function createIncomingRequests({
  nativeModule,
  fileSystem,
  dataDirectory,
  permissions,
  platform,
}: IncomingRequestDependencies): IncomingRequests {
  return {
    subscribeToRequests(listener) {
      function deliverRequests(): void {
        for (const request of nativeModule.takeRequests().map(convertRequest)) {
          if (request !== null) {
            listener(request);
          }
        }
      }
      const unsubscribe = subscribeToEvent(nativeModule.onRequestQueued, deliverRequests);
      deliverRequests();
      return unsubscribe;
    },

    async copyFile({ uri, mimeType }, path, maximumByteCount) {
      if (!uri.startsWith(URI_PREFIXES[platform])) {
        throw new Error(`uri must start with ${URI_PREFIXES[platform]}, received "${uri}"`);
      }
      if (platform === 'android' && mimeType.startsWith('image/')) {
        // After a refusal the photo is still readable, with its GPS tags zeroed.
        await permissions.requestPermission('photoLocation');
      }
      await fileSystem.mkdir(dataDirectory.resolvePath(TEMPORARY_DIRECTORY));
      const absolutePath = dataDirectory.resolvePath(path);
      const { name, byteCount } = await nativeModule.copyFile(uri, absolutePath, maximumByteCount);
      return byteCount > maximumByteCount ? null : { name, path, byteCount };
    },

    setQuickActions: (actions) => nativeModule.setQuickActions([...actions]),
  };
}
