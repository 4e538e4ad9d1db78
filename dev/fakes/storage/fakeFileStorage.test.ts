import { createFakeServices } from '../../createFakeServices';
import { Simulator } from '../../simulator/Simulator';

test('rejects a write while the disk is full', async () => {
  const { fileStorage } = createFakeServices(new Simulator({ state: { isDiskFull: true } }));

  await expect(fileStorage.writeBytes('a.bin', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});
