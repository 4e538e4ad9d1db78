import type { Simulator } from '../../../simulator/Simulator';

const KEY_PREFIX = 'tile-cache/';

/** Does the work of MapLibre Native's ambient cache and of the phone's network connection. */
export async function fetchThroughCache(
  simulator: Simulator,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { disk } = simulator.host;
  const cachedBytes = await disk.readEntry(KEY_PREFIX + url);
  if (cachedBytes !== null) {
    return cachedBytes;
  }
  if (!simulator.getNetworkState().isOnline) {
    throw new Error(`The simulated phone is offline and has not cached ${url}`);
  }
  const response = await fetch(url, { signal, referrerPolicy: 'no-referrer' });
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  await disk.writeEntry(KEY_PREFIX + url, bytes);
  return bytes;
}

export async function clearTileCache({ host: { disk } }: Simulator): Promise<void> {
  const keys = (await disk.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => disk.deleteEntry(key)));
}
