import { createFilePicker } from '../../src/native/media/createFilePicker';
import { createShareSheet } from '../../src/native/media/createShareSheet';
import { convertPathToUri } from '../../src/native/storage/filePaths';
import { createFileSystemFixture } from '../support/native/createFileSystemFixture';
import { describeContract } from '../support/native/describeContract';

const FILE = { name: 'Summit 1/2.jpg', bytes: Uint8Array.of(1, 2, 3) };
const CANCELLATION = { code: 'OPERATION_CANCELED' };

/** The user cancels each picker, until `selectFile` is called. */
function createPickerAdapterFixture({ permissions, randomSource }, platform) {
  const { fileSystem, dataDirectory, fileStorage } = createFileSystemFixture(platform);
  const copyDirectory = `${fileSystem.CachesDirectoryPath}/picker copy`;
  const uri = convertPathToUri(`${copyDirectory}/document`);
  const documentPicker = {
    errorCodes: { OPERATION_CANCELED: CANCELLATION.code },
    isErrorWithCode: (error) => 'code' in error,
    pick: jest.fn().mockRejectedValue(CANCELLATION),
    keepLocalCopy: async () => [{ status: 'success', localUri: uri }],
    saveDocuments: jest.fn().mockResolvedValue([{ error: null }]),
  };
  const imagePicker = { launchImageLibrary: jest.fn().mockResolvedValue({ didCancel: true }) };
  const libraries = { documentPicker, imagePicker, fileSystem };
  return {
    picker: createFilePicker({ ...libraries, dataDirectory, permissions, randomSource, platform }),
    fileStorage,
    async selectFile({ name, bytes }) {
      await fileSystem.mkdir(copyDirectory);
      await fileSystem.writeFile(`${copyDirectory}/document`, bytes);
      documentPicker.pick.mockResolvedValue([{ name, size: bytes.length }]);
      imagePicker.launchImageLibrary.mockResolvedValue({ assets: [{ uri, fileName: name }] });
    },
    cancelSaving: () => documentPicker.saveDocuments.mockRejectedValue(CANCELLATION),
    fillDisk: () => documentPicker.saveDocuments.mockResolvedValue([{ error: 'ENOSPC' }]),
  };
}

async function createFixtureWithFile(createFixture, path) {
  const fixture = createFixture();
  await fixture.fileStorage.writeBytes(path, FILE.bytes);
  return fixture;
}

describeContract(
  'FilePicker',
  {
    fake: ({ filePicker, fileStorage }, simulator) => ({
      picker: filePicker,
      fileStorage,
      selectFile: (file) => simulator.filesToPick.push(file),
      cancelSaving: () => simulator.setState({ cancelsSaving: true }),
      fillDisk: () => simulator.setState({ isDiskFull: true }),
    }),
    'Android adapter': (services) => createPickerAdapterFixture(services, 'android'),
    'iOS adapter': (services) => createPickerAdapterFixture(services, 'ios'),
  },
  (createFixture) => {
    describe.each(['pickFile', 'pickPhoto'])('%s', (methodName) => {
      async function pickWithLimit(maximumByteCount) {
        const { picker, fileStorage, selectFile } = createFixture();
        await selectFile(FILE);
        return { result: await picker[methodName](maximumByteCount), fileStorage };
      }

      test('accepts a file whose size equals the limit', async () => {
        const path = expect.stringMatching(/^temporary\/[^/]+$/);
        expect((await pickWithLimit(3)).result).toEqual({
          status: 'picked',
          file: { name: FILE.name, path, byteCount: 3 },
        });
      });

      test('copies the bytes to the file storage', async () => {
        const { result, fileStorage } = await pickWithLimit(3);
        expect(await fileStorage.readBytes(result.file.path)).toEqual(FILE.bytes);
      });

      test('refuses a file whose size exceeds the limit', async () => {
        expect((await pickWithLimit(2)).result).toEqual({ status: 'too_large' });
      });

      test('reports a cancellation', async () => {
        expect(await createFixture().picker[methodName](3)).toEqual({ status: 'cancelled' });
      });
    });

    describe('saveFile', () => {
      const path = 'temporary/a.csv';

      test('resolves to true after a save', async () => {
        const { picker } = await createFixtureWithFile(createFixture, path);
        expect(await picker.saveFile(path, 'text/csv')).toBe(true);
      });

      test('resolves to false after a cancellation', async () => {
        const { picker, cancelSaving } = await createFixtureWithFile(createFixture, path);
        cancelSaving();
        expect(await picker.saveFile(path, 'text/csv')).toBe(false);
      });

      test('rejects with the cause of a failure', async () => {
        const { picker, fillDisk } = await createFixtureWithFile(createFixture, path);
        fillDisk();
        await expect(picker.saveFile(path, 'text/csv')).rejects.toThrow('ENOSPC');
      });
    });
  },
);

describeContract(
  'ShareSheet',
  {
    fake: ({ shareSheet, fileStorage }, simulator) => ({
      fileStorage,
      shareFile(path, shareOutcome) {
        simulator.setState({ shareOutcome });
        return shareSheet.shareFile(path, 'image/jpeg');
      },
    }),
    adapter: ({ fileStorage }) => ({
      fileStorage,
      shareFile(path, outcome) {
        const library = { open: async () => ({ success: outcome === 'sent' }) };
        // Only iOS reports a cancellation.
        const platform = outcome === 'cancelled' ? 'ios' : 'android';
        return createShareSheet(library, fileStorage, platform).shareFile(path, 'image/jpeg');
      },
    }),
  },
  (createFixture) => {
    test.each(['sent', 'cancelled', 'unknown'])('resolves to %s', async (outcome) => {
      const { shareFile } = await createFixtureWithFile(createFixture, 'temporary/a.jpg');
      expect(await shareFile('temporary/a.jpg', outcome)).toBe(outcome);
    });

    test('rejects a file outside the temporary directory', async () => {
      const { shareFile } = await createFixtureWithFile(createFixture, 'photos/a.jpg');
      await expect(shareFile('photos/a.jpg', 'sent')).rejects.toThrow('must be below temporary/');
    });
  },
);
