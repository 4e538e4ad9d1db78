import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { formatHereLabel, formatLegDistance } from '../../../runtime/destinations/Leg';
import type { OverlayItem } from './overlayItems';

type Phrase = Pick<Quantity, 'text' | 'spokenText'>;

/** False for a destination within the error of the position, which can be in any direction. */
export function hasKnownDirection(item: OverlayItem): boolean {
  return item.kind === 'sky' || (!item.leg.isHere && item.leg.bearingCertainty !== 'unknown');
}

/** Null for a sky object. */
export function describeDistance(item: OverlayItem, localization: Localization): Phrase | null {
  if (item.kind === 'sky') {
    return null;
  }
  if (item.leg.isHere) {
    return formatHereLabel(item.leg, localization);
  }
  return formatLegDistance(item.leg, localization);
}

/** Null for any other item, and for a peak whose height is not surveyed. */
export function describePeakHeight(item: OverlayItem, { formatter }: Localization): Phrase | null {
  const altitudeM = item.kind === 'peak' ? (item.leg.destination.altitudeM ?? null) : null;
  return altitudeM === null ? null : formatter.formatLength(altitudeM);
}

function describeOffset(
  direction: 'left' | 'right' | 'ahead' | 'up' | 'down',
  angleDeg: number,
  { t, formatter }: Localization,
): Phrase {
  const angle = formatter.formatAngle(Math.abs(angleDeg));
  return {
    text: t(`cameraOverlay.offset.${direction}`, { angle: angle.text }),
    spokenText: t(`cameraOverlay.offset.${direction}`, { angle: angle.spokenText }),
  };
}

/** "74° right". */
export function describeHorizontalOffset(turnDeg: number, localization: Localization): Phrase {
  const roundedTurnDeg = Math.round(normalizeSignedDegrees(turnDeg));
  const side = roundedTurnDeg > 0 ? 'right' : 'left';
  return describeOffset(roundedTurnDeg === 0 ? 'ahead' : side, roundedTurnDeg, localization);
}

/** "12° up". Null when it rounds to 0°. */
export function describeVerticalOffset(tiltDeg: number, localization: Localization): Phrase | null {
  return Math.abs(tiltDeg) < 0.5
    ? null
    : describeOffset(tiltDeg > 0 ? 'up' : 'down', tiltDeg, localization);
}

/**
 * "10.1 km · 7° right · 21° up". The last part is the elevation above the horizontal plane. A peak
 * starts with its height instead.
 */
export function describeItem(
  item: OverlayItem,
  viewAzimuthDeg: number,
  localization: Localization,
): Phrase {
  const { t } = localization;
  const height = describePeakHeight(item, localization);
  const hasDirection = hasKnownDirection(item);
  const hasElevation =
    item.kind === 'sky' || (item.kind !== 'peak' && hasDirection && item.hasElevation);
  const warnings = item.kind === 'sky' ? [] : (item.leg.destination.warnings ?? []);
  const phrases = [
    height && {
      text: t('cameraOverlay.peakHeight', { height: height.text }),
      spokenText: t('cameraOverlay.peakHeight', { height: height.spokenText }),
    },
    describeDistance(item, localization),
    hasDirection ? describeHorizontalOffset(item.azimuthDeg - viewAzimuthDeg, localization) : null,
    hasElevation ? describeVerticalOffset(item.altitudeDeg, localization) : null,
  ].filter((phrase) => phrase !== null);
  return {
    text: [phrases.map(({ text }) => text).join('\u00a0· '), ...warnings].join('\n'),
    spokenText: [...phrases.map(({ spokenText }) => spokenText), ...warnings].join(', '),
  };
}
