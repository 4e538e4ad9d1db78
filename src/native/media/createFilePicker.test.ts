import { createFilePicker } from './createFilePicker';

const FILE_BYTE_COUNT = 100;

function createFixture(platform, document = { name: 'Favourites.gpx', size: FILE_BYTE_COUNT }) {
  const dependencies = {
    documentPicker: {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: (error) => 'code' in error,
      pick: jest.fn(async () => [document]),
      saveDocuments: jest.fn(async () => [{ uri: 'content://downloads/1', error: null }]),
      keepLocalCopy: jest.fn(async () => [
        { status: 'success', localUri: 'file:///cache/copy/document' },
      ]),
    },
    imagePicker: { launchImageLibrary: jest.fn(async () => ({ didCancel: true })) },
    fileSystem: {
      stat: async () => ({ size: FILE_BYTE_COUNT }),
      mkdir: jest.fn(),
      moveFile: jest.fn(),
      unlink: jest.fn(),
    },
    dataDirectory: { resolvePath: (path) => `/cache/${path}` },
    permissions: { requestPermission: jest.fn() },
    randomSource: { getRandomBytes: () => Uint8Array.of(0x1f) },
    platform,
  };
  return { ...dependencies, picker: createFilePicker(dependencies) };
}

test('keeps a slash in the name out of the path', async () => {
  const { picker } = createFixture('android', { name: 'Walk 2027.01/08', size: 1 });
  expect((await picker.pickFile(FILE_BYTE_COUNT)).file.path).toBe('temporary/1f');
});

test('does not copy an Android document whose size exceeds the limit', async () => {
  const { documentPicker, picker } = createFixture('android');
  await picker.pickFile(FILE_BYTE_COUNT - 1);
  expect(documentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('applies the limit to a document that reports no size', async () => {
  const { picker } = createFixture('android', { name: 'Favourites.gpx', size: null });
  expect(await picker.pickFile(FILE_BYTE_COUNT - 1)).toEqual({ status: 'too_large' });
});

test('deletes the iOS copy of a file that exceeds the limit', async () => {
  const { fileSystem, picker } = createFixture('ios');
  await picker.pickFile(FILE_BYTE_COUNT - 1);
  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/copy/document');
});

test('imports a copy on iOS, so that the original is never moved', async () => {
  const { documentPicker, picker } = createFixture('ios');
  await picker.pickFile(FILE_BYTE_COUNT);
  expect(documentPicker.pick).toHaveBeenCalledWith({ mode: 'import' });
});

test('rejects with the cause of a failed copy', async () => {
  const { documentPicker, picker } = createFixture('android');
  documentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  await expect(picker.pickFile(FILE_BYTE_COUNT)).rejects.toThrow('ENOSPC');
});

test('requests access to the location of an Android photo', async () => {
  const { permissions, picker } = createFixture('android');
  await picker.pickPhoto(FILE_BYTE_COUNT);
  expect(permissions.requestPermission).toHaveBeenCalledWith('photoLocation');
});

test('opens an Android photo as a document, which keeps its GPS tags', async () => {
  const { documentPicker, picker } = createFixture('android');
  await picker.pickPhoto(FILE_BYTE_COUNT);
  expect(documentPicker.pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
});

test('moves an iOS photo from its decoded path', async () => {
  const { imagePicker, fileSystem, picker } = createFixture('ios');
  imagePicker.launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///my%20app/a.jpg', fileName: 'a.jpg' }],
  });
  await picker.pickPhoto(FILE_BYTE_COUNT);
  expect(fileSystem.moveFile).toHaveBeenCalledWith('/my app/a.jpg', '/cache/temporary/1f.jpg');
});

test('saves a copy of a file under its own name', async () => {
  const { documentPicker, picker } = createFixture('android');
  await picker.saveFile('temporary/My trip.csv', 'text/csv');
  expect(documentPicker.saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///cache/temporary/My%20trip.csv'],
    fileName: 'My trip.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});
