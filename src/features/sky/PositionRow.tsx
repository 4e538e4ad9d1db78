import type { ReactElement } from 'react';

import type { NaturalObject } from '../../core/astronomy/ephemeris';
import { computeHorizontalPosition } from '../../core/astronomy/horizontalPosition';
import { ListRow, type ListRowProps } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import type { Observer } from '../observer/model/Observer';
import { SkyObjectGlyph } from './glyphs/SkyObjectGlyph';
import { formatSkyObjectName } from './model/skyNames';
import { RowValue } from './RowValue';
import { useSkyFormatter } from './useSkyFormatter';

interface PositionRowProps extends Pick<ListRowProps, 'subtitle' | 'onPress'> {
  readonly object: NaturalObject;
  readonly timeMs: number;
  readonly observer: Observer;
}

/** Where `object` is at `timeMs`. */
export function PositionRow({
  object,
  timeMs,
  observer,
  ...rowProps
}: PositionRowProps): ReactElement {
  const localization = useLocalization();
  const { formatAltitude, formatAzimuth } = useSkyFormatter(observer);
  const { altitudeDeg, azimuthDeg } = computeHorizontalPosition(object, observer, timeMs);
  return (
    <ListRow
      {...rowProps}
      accessible
      leading={<SkyObjectGlyph object={object} unixTimeMs={timeMs} latitudeDeg={observer.lat} />}
      title={formatSkyObjectName(object, localization)}
      trailing={
        <RowValue
          value={formatAltitude(altitudeDeg).text}
          detail={formatAzimuth(azimuthDeg).text}
        />
      }
      stacksTrailing
    />
  );
}
