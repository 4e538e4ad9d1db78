import { createPhoto, MONTMARTRE_TAGS } from '../../../test/support/data/createPhoto';
import { erasePhotoMetadata } from './erasePhotoMetadata';
import { readPhotoMetadata } from './readPhotoMetadata';

test('removes the position', () => {
  const erasedBytes = erasePhotoMetadata(createPhoto(MONTMARTRE_TAGS).bytes);

  expect(readPhotoMetadata(erasedBytes).location).toBeNull();
});

test('keeps every byte of a photo without metadata', () => {
  const { bytes } = createPhoto();

  expect(erasePhotoMetadata(bytes)).toEqual(new Uint8Array(bytes));
});
