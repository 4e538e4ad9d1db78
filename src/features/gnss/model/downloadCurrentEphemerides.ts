import { EphemerisStore } from '../../../core/gnss/ephemeris/EphemerisStore';
import {
  getEphemerisAgeS,
  isEphemerisCurrent,
} from '../../../core/gnss/ephemeris/ephemerisValidity';
import { convertUnixMsToGpsTime, type GpsTime } from '../../../core/gnss/model/GpsTime';
import { decompressNavigationFile } from '../../../core/gnss/rinex/decompressNavigationFile';
import {
  type NavigationFile,
  parseRinexNavigation,
} from '../../../core/gnss/rinex/parseRinexNavigation';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';
import { runInSlices } from '../../../runtime/Task';
import type { EphemerisDownloader } from '../../../services/network/EphemerisDownloader';
import type { Services } from '../../../services/Services';

/** For this time after midnight UTC, the file of the new day can be absent or incomplete. */
const NEW_FILE_DELAY_MS = 2 * MS_PER_HOUR;

/** `outdated`: the file has no ephemeris that is valid at the phone's time. */
interface DownloadFailure {
  readonly failure: 'unreachable' | 'timeout' | 'http_error' | 'corrupted' | 'outdated';
}

export type EphemerisDownloadStatus = 'idle' | 'downloading' | DownloadFailure['failure'];

async function downloadFile(
  downloader: EphemerisDownloader,
  unixTimeMs: number,
): Promise<NavigationFile | DownloadFailure> {
  const download = await downloader.downloadNavigationFile(unixTimeMs);
  if (download.status !== 'downloaded') {
    return { failure: download.status };
  }
  try {
    const text = await runInSlices(decompressNavigationFile(download.gzipBytes));
    return await runInSlices(parseRinexNavigation(text));
  } catch {
    return { failure: 'corrupted' };
  }
}

function selectCurrentData(files: readonly NavigationFile[], time: GpsTime): NavigationFile {
  const store = new EphemerisStore();
  // The store keeps the records that were added last, so the nearest ones go last.
  files
    .flatMap(({ ephemerides }) => ephemerides)
    .filter((ephemeris) => isEphemerisCurrent(ephemeris, time))
    .sort((first, second) => getEphemerisAgeS(second, time) - getEphemerisAgeS(first, time))
    .forEach((ephemeris) => store.addEphemeris(ephemeris));
  return { ephemerides: store.listEphemerides(time), ionosphere: files.at(0)?.ionosphere ?? null };
}

/** Resolves to one valid ephemeris for each healthy satellite. Never rejects. */
export async function downloadCurrentEphemerides({
  clock,
  ephemerisDownloader,
}: Pick<Services, 'clock' | 'ephemerisDownloader'>): Promise<NavigationFile | DownloadFailure> {
  const nowMs = clock.getUnixTimeMs();
  const fileTimesMs =
    nowMs % MS_PER_DAY < NEW_FILE_DELAY_MS ? [nowMs, nowMs - MS_PER_DAY] : [nowMs];
  const results = await Promise.all(
    fileTimesMs.map((unixTimeMs) => downloadFile(ephemerisDownloader, unixTimeMs)),
  );
  const files = results.filter((result) => 'ephemerides' in result);
  const currentData = selectCurrentData(files, convertUnixMsToGpsTime(nowMs));
  if (currentData.ephemerides.length > 0) {
    return currentData;
  }
  return results.find((result) => 'failure' in result) ?? { failure: 'outdated' };
}
