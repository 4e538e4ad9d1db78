import { formatGeoUri } from '../../../core/coordinates/formatCoordinates';
import type { Localization } from '../../../i18n/Localization';
import type { Position } from '../../../runtime/position/PositionState';

/** The recipient can be in another time zone, and can read the message on another day. */
const FIX_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

interface PositionReport {
  readonly position: Position;
  readonly coordinateText: string;
  readonly isCurrent: boolean;
  readonly fixUnixTimeMs: number;
}

/** The shared text of a position: its coordinates, time, accuracy, altitude and geo URI. */
export function describePosition(
  { position, coordinateText, isCurrent, fixUnixTimeMs }: PositionReport,
  { t, formatter }: Localization,
): string {
  const { accuracyM, fixAccuracyM = accuracyM, altitudeM } = position;
  const time = formatter.formatDateTime(fixUnixTimeMs, FIX_TIME_FORMAT);
  const accuracy = formatter.formatAccuracy(accuracyM).text;
  const fixAccuracy = formatter.formatAccuracy(fixAccuracyM).text;
  const lines = [
    coordinateText,
    t(isCurrent ? 'compass.share.time' : 'compass.share.lastTime', { time }),
    isCurrent
      ? t('compass.share.accuracy', { accuracy })
      : t('compass.share.lastAccuracy', { fixAccuracy, accuracy }),
    altitudeM !== null &&
      t('compass.share.altitude', { altitude: formatter.formatLength(altitudeM).text }),
    formatGeoUri(position),
  ];
  return lines.filter(Boolean).join('\n');
}
