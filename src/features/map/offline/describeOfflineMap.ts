import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { DownloadArea } from '../../../core/map/tiles/downloadArea';
import { computeBoundsCenter } from '../../../core/map/viewport';
import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import { METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../../core/units/length';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import type { DownloadSize, OfflineMap } from '../../../store/offlineMaps';

const MINIMUM_STREET_ZOOM = 13;
const MINIMUM_ROAD_ZOOM = 8;

export function formatFileSize(byteCount: number, { t, formatter }: Localization): Quantity {
  const isLarge = byteCount >= BYTES_PER_GIGABYTE;
  const size = byteCount / (isLarge ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE);
  const value =
    size > 0 && size < 10
      ? formatter.formatNumber(Math.max(0.1, size), 1)
      : formatter.formatNumber(size, 0);
  const unit = t(isLarge ? 'map.offlineMaps.gigabytes' : 'map.offlineMaps.megabytes');
  const text = `${value}\u00a0${unit}`;
  return { value, unit, text, spokenText: text };
}

/** Rounds each part up to whole megabytes, so that the displayed parts add up to their total. */
export function roundEstimate({ streetByteCount, terrainByteCount }: DownloadSize): DownloadSize {
  const roundUp = (byteCount: number): number =>
    Math.ceil(byteCount / BYTES_PER_MEGABYTE) * BYTES_PER_MEGABYTE;
  return { streetByteCount: roundUp(streetByteCount), terrainByteCount: roundUp(terrainByteCount) };
}

/** "15 × 20 km", or "Along a route". */
export function describeArea(
  { bounds, route }: DownloadArea,
  { t, formatter, units }: Localization,
): string {
  if (route !== null) {
    return t('map.download.alongRoute');
  }
  const center = computeBoundsCenter(bounds);
  const [width, height] = [
    { ...center, lon: bounds.east },
    { ...center, lat: bounds.north },
  ].map((edge) => {
    const length =
      (2 * computeSphericalDistanceM(center, edge)) /
      (units === 'metric' ? METRES_PER_KILOMETRE : METRES_PER_MILE);
    return formatter.formatQuantity(
      Math.max(1, Math.round(length)),
      units === 'metric' ? 'kilometre' : 'mile',
    );
  });
  return `${width.value} × ${height.text}`;
}

function getDetailLevel(maximumZoom: number): 'streets' | 'roads' | 'overview' {
  if (maximumZoom >= MINIMUM_STREET_ZOOM) {
    return 'streets';
  }
  return maximumZoom >= MINIMUM_ROAD_ZOOM ? 'roads' : 'overview';
}

/** "15 × 20 km · terrain", or for an imported file "Every street · no search or terrain". */
export function describeOfflineMap(
  { area, hasTerrain, maximumZoom }: OfflineMap,
  localization: Localization,
): string {
  const { t } = localization;
  const parts = area
    ? [
        describeArea(area, localization),
        t(hasTerrain ? 'map.offlineMaps.terrain' : 'map.offlineMaps.noTerrain'),
      ]
    : [t(`map.offlineMaps.detail.${getDetailLevel(maximumZoom)}`), t('map.offlineMaps.fileLimits')];
  return parts.join(' · ');
}
