import type { ReactElement } from 'react';

import type { HorizontalPosition } from '../../core/astronomy/frames';
import { AppText } from '../../ui/components/AppText';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import type { Observer } from '../observer/model/Observer';
import { useSkyFormatter } from './useSkyFormatter';

interface TimelineProps {
  readonly entries: readonly {
    readonly title: string;
    readonly timeMs: number;
    readonly position: HorizontalPosition;
  }[];
  readonly observer: Observer;
}

/** The stages of an eclipse or a pass, each with its time and the direction to look in. */
export function Timeline({ entries, observer }: TimelineProps): ReactElement {
  const { t } = useLocalization();
  const { formatAltitude, formatAzimuth, formatTimeWithSeconds } = useSkyFormatter(observer);
  return (
    <ListGroup>
      {entries.map(({ title, timeMs, position: { altitudeDeg, azimuthDeg } }) => {
        const isUp = Math.round(altitudeDeg) >= 0;
        return (
          <ListRow
            key={title}
            accessible
            title={title}
            subtitle={
              isUp
                ? `${formatAltitude(altitudeDeg).text} · ${formatAzimuth(azimuthDeg).text}`
                : t('sky.tonight.belowHorizon')
            }
            trailing={
              <AppText variant="titleMedium" color={isUp ? 'onSurface' : 'onSurfaceVariant'}>
                {formatTimeWithSeconds(timeMs)}
              </AppText>
            }
            stacksTrailing
          />
        );
      })}
    </ListGroup>
  );
}
