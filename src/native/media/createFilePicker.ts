import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { bytesToHex } from '@noble/hashes/utils.js';
import type * as DocumentPicker from '@react-native-documents/picker';
import type * as ImagePicker from 'react-native-image-picker';

import type { FilePicker, PickResult } from '../../services/media/fileExchange';
import type { RandomSource } from '../../services/storage/Cryptography';
import { TEMPORARY_DIRECTORY } from '../../services/storage/FileStorage';
import type { Permissions } from '../../services/system/Permissions';
import type { PhonePlatform } from '../PhonePlatform';
import type { DataDirectory } from '../storage/createDataDirectory';
import { convertPathToUri, convertUriToPath, getParentPath } from '../storage/filePaths';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif', 'image/png'];
const FILE_ID_BYTE_COUNT = 8;

/** A `quality` below 1 or a maximum size makes the library re-encode the photo without its tags. */
const ORIGINAL_PHOTO_OPTIONS: ImagePicker.ImageLibraryOptions = {
  mediaType: 'photo',
  assetRepresentationMode: 'current',
  quality: 1,
};

interface FilePickerDependencies {
  readonly documentPicker: Pick<
    typeof DocumentPicker,
    'errorCodes' | 'isErrorWithCode' | 'keepLocalCopy' | 'pick' | 'saveDocuments'
  >;
  readonly imagePicker: Pick<typeof ImagePicker, 'launchImageLibrary'>;
  readonly fileSystem: Pick<typeof FileSystem, 'mkdir' | 'moveFile' | 'stat' | 'unlink'>;
  readonly dataDirectory: DataDirectory;
  readonly permissions: Permissions;
  readonly randomSource: RandomSource;
  readonly platform: PhonePlatform;
}

export function createFilePicker({
  documentPicker,
  imagePicker,
  fileSystem,
  dataDirectory,
  permissions,
  randomSource,
  platform,
}: FilePickerDependencies): FilePicker {
  /** Another app chooses `name`, so only an alphanumeric extension of it enters the path. */
  function createTemporaryPath(name: string): string {
    const fileId = bytesToHex(randomSource.getRandomBytes(FILE_ID_BYTE_COUNT));
    const extension = /\.[a-z0-9]{1,10}$/i.exec(name)?.[0] ?? '';
    return `${TEMPORARY_DIRECTORY}/${fileId}${extension}`;
  }

  /** Moves a picker's copy into the temporary directory, or deletes it if it is too large. */
  async function importCopy(
    copyPath: string,
    name: string,
    maximumByteCount: number,
  ): Promise<PickResult> {
    const { size: byteCount } = await fileSystem.stat(copyPath);
    if (byteCount > maximumByteCount) {
      await fileSystem.unlink(copyPath);
      return { status: 'too_large' };
    }
    const path = createTemporaryPath(name);
    await fileSystem.mkdir(dataDirectory.resolvePath(TEMPORARY_DIRECTORY));
    await fileSystem.moveFile(copyPath, dataDirectory.resolvePath(path));
    return { status: 'picked', file: { name, path, byteCount } };
  }

  /** Resolves to null when the user cancels the dialog. */
  async function awaitDialog<Result>(dialogResult: Promise<Result>): Promise<Result | null> {
    try {
      return await dialogResult;
    } catch (error) {
      if (
        documentPicker.isErrorWithCode(error) &&
        error.code === documentPicker.errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  }

  /** Resolves to null when the user cancels. `mimeTypes` applies to Android only. */
  async function selectDocument(
    mimeTypes?: string[],
  ): Promise<DocumentPicker.DocumentPickerResponse | null> {
    // On Android `open` is ACTION_OPEN_DOCUMENT; `import` is GET_CONTENT, which zeroes GPS tags.
    // On iOS `keepLocalCopy` moves its source, which must therefore be the copy made by `import`.
    const options: DocumentPicker.DocumentPickerOptions =
      platform === 'android' ? { mode: 'open', type: mimeTypes } : { mode: 'import' };
    const documents = await awaitDialog(documentPicker.pick(options));
    return documents?.[0] ?? null;
  }

  async function pickDocument(maximumByteCount: number, mimeTypes?: string[]): Promise<PickResult> {
    const document = await selectDocument(mimeTypes);
    if (document === null) {
      return { status: 'cancelled' };
    }
    // iOS has already made a copy, which `importCopy` deletes. An Android provider may omit `size`.
    if (platform === 'android' && document.size !== null && document.size > maximumByteCount) {
      return { status: 'too_large' };
    }
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file failed: ${copy.copyError}`);
    }
    const copyPath = convertUriToPath(copy.localUri);
    try {
      return await importCopy(copyPath, document.name ?? '', maximumByteCount);
    } finally {
      // `keepLocalCopy` creates a directory for each call.
      await fileSystem.unlink(getParentPath(copyPath));
    }
  }

  async function pickAndroidPhoto(maximumByteCount: number): Promise<PickResult> {
    // After a refusal the photo is still readable, with its GPS tags zeroed.
    await permissions.requestPermission('photoLocation');
    return pickDocument(maximumByteCount, PHOTO_MIME_TYPES);
  }

  /** The library generates the name, and gives HEIC content the extension `.jpg`. */
  async function pickIosPhoto(maximumByteCount: number): Promise<PickResult> {
    const response = await imagePicker.launchImageLibrary(ORIGINAL_PHOTO_OPTIONS);
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    const photo = response.assets?.[0];
    if (photo?.uri === undefined) {
      throw new Error(
        `Loading the picked photo failed: ${response.errorMessage ?? response.errorCode}`,
      );
    }
    return importCopy(convertUriToPath(photo.uri), photo.fileName ?? '', maximumByteCount);
  }

  async function saveFile(path: string, mimeType: string): Promise<boolean> {
    const documents = await awaitDialog(
      documentPicker.saveDocuments({
        sourceUris: [convertPathToUri(dataDirectory.resolvePath(path))],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        // By default iOS moves the file, which could then not be saved or shared again.
        copy: true,
      }),
    );
    if (documents?.[0].error) {
      throw new Error(`Saving "${path}" failed: ${documents[0].error}`);
    }
    return documents !== null;
  }

  return {
    saveFile,
    pickFile: (maximumByteCount) => pickDocument(maximumByteCount),
    pickPhoto: platform === 'android' ? pickAndroidPhoto : pickIosPhoto,
  };
}
