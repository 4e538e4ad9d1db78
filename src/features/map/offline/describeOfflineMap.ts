import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import type { Localization } from '../../../i18n/Localization';
import type { OfflineMap } from '../../../store/offlineMaps';

const MINIMUM_STREET_ZOOM = 13;
const MINIMUM_ROAD_ZOOM = 8;

export function formatFileSize(byteCount: number, { t, formatter }: Localization): string {
  if (byteCount >= BYTES_PER_GIGABYTE) {
    return t('map.offlineMaps.gigabytes', {
      size: formatter.formatNumber(byteCount / BYTES_PER_GIGABYTE, 1),
    });
  }
  const sizeMb = Math.max(0.1, byteCount / BYTES_PER_MEGABYTE);
  return t('map.offlineMaps.megabytes', {
    size: formatter.formatNumber(sizeMb, sizeMb < 10 ? 1 : 0),
  });
}

function getDetailLevel(maximumZoom: number): 'streets' | 'roads' | 'overview' {
  if (maximumZoom >= MINIMUM_STREET_ZOOM) {
    return 'streets';
  }
  return maximumZoom >= MINIMUM_ROAD_ZOOM ? 'roads' : 'overview';
}

/** "Every street · 0.7 MB". */
export function describeOfflineMap(map: OfflineMap, localization: Localization): string {
  const detail = localization.t(`map.offlineMaps.detail.${getDetailLevel(map.maximumZoom)}`);
  return `${detail} · ${formatFileSize(map.byteCount, localization)}`;
}
