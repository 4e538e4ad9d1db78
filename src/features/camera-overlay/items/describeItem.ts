import { normalizeSignedDegrees } from '../../../core/math/angles';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';
import { describeOutdatedPeer } from '../../link/describeOutdatedPeer';
import type { OverlayItem } from './OverlayItem';

type Phrase = Pick<Quantity, 'text' | 'spokenText'>;

/** Null for a sky object. */
export function describeDistance(item: OverlayItem, { t, formatter }: Localization): Phrase | null {
  if (item.kind === 'sky') {
    return null;
  }
  if (item.isHere) {
    return { text: t('compass.pins.here'), spokenText: t('compass.pins.here') };
  }
  return formatter.formatDistance(item.distanceM, {
    positivePrefix: item.isStale ? '~' : undefined,
  });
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

/** "10.1 km · 7° right · 21° up". The last part is the elevation above the horizontal plane. */
export function describeItem(
  item: OverlayItem,
  viewAzimuthDeg: number,
  localization: Localization,
): Phrase {
  const hasDirection = item.kind === 'sky' || !item.isHere;
  const hasElevation = item.kind === 'sky' || (hasDirection && item.hasElevation);
  const warnings =
    item.kind === 'link' && item.peer ? describeOutdatedPeer(item.peer, localization) : [];
  const phrases = [
    describeDistance(item, localization),
    hasDirection ? describeHorizontalOffset(item.azimuthDeg - viewAzimuthDeg, localization) : null,
    hasElevation ? describeVerticalOffset(item.altitudeDeg, localization) : null,
  ].filter((phrase) => phrase !== null);
  return {
    text: [phrases.map(({ text }) => text).join('\u00a0· '), ...warnings].join('\n'),
    spokenText: [...phrases.map(({ spokenText }) => spokenText), ...warnings].join(', '),
  };
}
