import { createShareSheet } from './createShareSheet';

const fileStorage = { getUri: (path) => `file:///cache/${path}` };

test('shares a temporary file by its URI and MIME type', async () => {
  const open = jest.fn().mockResolvedValue({ success: true });
  await createShareSheet({ open }, fileStorage).shareFile('temporary/code.png', 'image/png');
  expect(open).toHaveBeenCalledWith({
    url: 'file:///cache/temporary/code.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('passes the caption of a file as the message', async () => {
  const open = jest.fn().mockResolvedValue({ success: true });
  await createShareSheet({ open }, fileStorage).shareFile('temporary/a.jpg', 'image/jpeg', '2 m');
  expect(open).toHaveBeenCalledWith(expect.objectContaining({ message: '2 m' }));
});

test.each([
  ['ios', true, 'sent'],
  ['ios', false, 'cancelled'],
  ['android', true, 'sent'],
  ['android', false, 'unknown'],
])('on %s, reports a success of %s as %s', async (platform, success, expected) => {
  const open = jest.fn().mockResolvedValue({ success });
  const shareSheet = createShareSheet({ open }, fileStorage, platform);
  expect(await shareSheet.shareFile('temporary/code.png', 'image/png')).toBe(expected);
});

test('rejects a file outside the temporary directory', async () => {
  const shareSheet = createShareSheet({ open: jest.fn() }, fileStorage);
  await expect(shareSheet.shareFile('photos/1f.jpg', 'image/jpeg')).rejects.toThrow(
    'must be below temporary/',
  );
});
