import { utf8ToBytes } from '@noble/hashes/utils.js';

import { SALT_BYTE_COUNT, type ScryptParameters } from '../../../core/backup/BackupHeader';
import { LENGTH_PREFIX_BYTE_COUNT, validateByteCount } from '../../../core/backup/payloadLayout';
import type { Services } from '../../../services/Services';
import { createBackupFile } from './BackupFile';
import type { BackupTask } from './BackupTask';
import type { CollectedContent } from './collectBackupContent';
import { PayloadWriter } from './PayloadWriter';

const SCRYPT_PARAMETERS: ScryptParameters = { cost: 2 ** 17, blockSize: 8, parallelization: 1 };
const CHUNK_BYTE_COUNT = 2 ** 19;

interface WriteRequest {
  readonly content: CollectedContent;
  readonly path: string;
  readonly passphrase: string;
}

function sumByteCounts(byteCounts: readonly number[]): number {
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

/** After a rejection, the caller deletes the partial file. */
export async function writeBackup(
  services: Pick<Services, 'cryptography' | 'fileStorage' | 'randomSource'>,
  { content, path, passphrase }: WriteRequest,
  task: BackupTask,
): Promise<void> {
  const manifestBytes = utf8ToBytes(JSON.stringify(content.manifest));
  const trailChunks = content.trails.flat();
  const trailByteCounts = trailChunks.map(({ bytes }) => bytes.length);
  validateByteCount('manifest', manifestBytes.length);
  validateByteCount('trails', sumByteCounts(trailByteCounts));
  const entryByteCounts = [
    manifestBytes.length,
    ...trailByteCounts,
    ...content.photos.map(({ byteCount }) => byteCount),
  ];

  const file = await createBackupFile(services, path, passphrase, {
    scrypt: SCRYPT_PARAMETERS,
    chunkByteCount: CHUNK_BYTE_COUNT,
    payloadByteCount:
      sumByteCounts(entryByteCounts) + entryByteCounts.length * LENGTH_PREFIX_BYTE_COUNT,
    salt: services.randomSource.getRandomBytes(SALT_BYTE_COUNT),
  });
  const writer = new PayloadWriter(services, file, task);
  await writer.writeEntry(manifestBytes);
  for (const { bytes } of trailChunks) {
    await writer.writeEntry(bytes);
  }
  for (const photo of content.photos) {
    await writer.copyEntryFromFile(photo.path, photo.byteCount);
  }
  await writer.finishPayload();
}
