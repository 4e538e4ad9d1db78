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
