import { createDataDirectory } from './createDataDirectory';

const SYSTEM_PATHS = {
  CachesDirectoryPath: '/app/cache',
  DocumentDirectoryPath: '/app/documents',
  LibraryDirectoryPath: '/app/Library',
};

test.each([
  ['android', 'photos/1f.jpg', '/app/documents/data/files/photos/1f.jpg'],
  ['ios', 'photos/1f.jpg', '/app/Library/Application Support/data/files/photos/1f.jpg'],
  ['android', 'temporary/track.gpx', '/app/cache/temporary/track.gpx'],
  ['android', 'temporary/12:30.gpx', '/app/cache/temporary/12_30.gpx'],
])('on %s resolves %s to %s', (platform, path, expected) => {
  expect(createDataDirectory(SYSTEM_PATHS, platform).resolvePath(path)).toBe(expected);
});

test.each(['', '/photos', '../toolkit.sqlite', 'temporary/..', 'photos/.'])(
  'rejects the path "%s"',
  (path) => {
    expect(() => createDataDirectory(SYSTEM_PATHS, 'ios').resolvePath(path)).toThrow(
      'must be relative',
    );
  },
);

test('excludes the directory from iCloud backups', async () => {
  const mkdir = jest.fn();
  await createDataDirectory({ ...SYSTEM_PATHS, mkdir }, 'ios').ensureCreated();
  expect(mkdir).toHaveBeenCalledWith('/app/Library/Application Support/data', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
