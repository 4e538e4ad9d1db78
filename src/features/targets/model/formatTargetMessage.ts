import { formatCoordinates, formatGeoUri } from '../../../core/coordinates/formatCoordinates';
import type { Target } from '../../../store/targets';

const LINK_DECIMAL_COUNT = 7;

/**
 * The coordinates and the `geo:` link work offline. The web link is for messaging apps that do not
 * open `geo:` links. The note is private and is left out.
 */
export function formatTargetMessage(target: Pick<Target, 'name' | 'lat' | 'lon' | 'alt'>): string {
  const [lat, lon] = [target.lat, target.lon].map((angleDeg) =>
    angleDeg.toFixed(LINK_DECIMAL_COUNT),
  );
  return [
    target.name,
    // Between the two, so that a number at the end of the name is not read as a latitude.
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
    formatCoordinates(target, 'decimal'),
    formatGeoUri(target, target.name),
  ].join('\n');
}
