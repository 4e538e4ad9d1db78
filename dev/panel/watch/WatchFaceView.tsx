import type { ReactElement } from 'react';

import type { Language } from '../../../src/core/locale/Language';
import { Icon, type IconName } from '../../browser/Icon';
import type { FaceKind, WatchFace } from '../../simulator/watch/WatchFace';
import { WatchArrow } from './WatchArrow';
import { describeState, getWatchText } from './watchTexts';

const TICK_ANGLES_DEG = Array.from({ length: 60 }, (_, index) => index * 6 - 180);

const STATE_ICONS: Partial<Record<FaceKind, IconName>> = {
  arrived: 'check',
  connecting: 'cellphone',
  noPhone: 'cellphone-off',
  noPosition: 'crosshairs-question',
  openPhone: 'cellphone',
  unavailable: 'map-marker-off-outline',
};

function TickRing({ face: { kind, turnDeg } }: { face: WatchFace }): ReactElement {
  const isInTurn = (angleDeg: number): boolean =>
    kind === 'offCourse' &&
    turnDeg !== null &&
    angleDeg >= Math.min(0, turnDeg) &&
    angleDeg <= Math.max(0, turnDeg);
  return (
    <svg aria-hidden className="watch-ring" viewBox="-113.5 -113.5 227 227">
      <circle r={95} />
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isLong = isInTurn(angleDeg) || angleDeg % 30 === 0;
        return (
          <path
            key={angleDeg}
            data-emphasized={isInTurn(angleDeg)}
            d={`M0 -109v${isLong ? 9 : 5}`}
            strokeWidth={isLong ? 2 : 1}
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
    </svg>
  );
}

function DistanceReading({ face: { distance } }: { face: WatchFace }): ReactElement | null {
  return (
    distance && (
      <p className="watch-distance">
        {distance.value}
        <small> {distance.unit}</small>
      </p>
    )
  );
}

export function WatchFaceView({
  face,
  language,
}: {
  face: WatchFace;
  language: Language;
}): ReactElement {
  return (
    <div className="watch-face" data-kind={face.kind}>
      <TickRing face={face} />
      <p className="watch-name" dir="auto">
        {face.name}
      </p>
      <div className="watch-indicator">
        {face.turnDeg === null ? (
          <Icon name={STATE_ICONS[face.kind] ?? 'walk'} size={44} />
        ) : (
          <WatchArrow turnDeg={face.turnDeg} size={70} />
        )}
      </div>
      {face.kind === 'arrived' && <p className="watch-arrival">{describeState(face, language)}</p>}
      <DistanceReading face={face} />
      <p className="watch-caption">{face.caption ?? describeState(face, language)}</p>
    </div>
  );
}

interface AmbientViewProps {
  readonly face: WatchFace | null;
  readonly language: Language;
}

export function AmbientView({ face, language }: AmbientViewProps): ReactElement {
  return (
    <div className="watch-face" data-kind="ambient">
      <p className="watch-name" dir="auto">
        {face?.name ?? getWatchText(language, 'targets')}
      </p>
      {face !== null && face.kind !== 'connecting' && (
        <>
          <DistanceReading face={face} />
          <p className="watch-caption">
            {['arrived', 'noPhone', 'openPhone'].includes(face.kind)
              ? describeState(face, language)
              : face.caption}
          </p>
        </>
      )}
    </div>
  );
}
