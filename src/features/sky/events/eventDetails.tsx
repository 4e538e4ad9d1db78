import { type ReactElement, useCallback } from 'react';

import type { MeteorViewing } from '../../../core/astronomy/events/SkyEvent';
import { traceCentralPath } from '../../../core/astronomy/events/traceCentralPath';
import { type BodyId, type Constellation, getBody } from '../../../core/astronomy/SkyObject';
import { Banner } from '../../../ui/components/Banner';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useTask } from '../../../ui/hooks/useTask';
import type { Observer } from '../../observer/model/Observer';
import { PositionRow } from '../PositionRow';
import { useSkyFormatter } from '../useSkyFormatter';
import { formatMoonlight } from './describeEvent';

/** Design value: a Moon that is more than half lit hides the faint meteors. */
const BRIGHT_MOON_FRACTION = 0.5;

interface BodyPositionsProps {
  readonly bodyIds: readonly BodyId[];
  readonly timeMs: number;
  readonly observer: Observer;
}

export function BodyPositions({ bodyIds, timeMs, observer }: BodyPositionsProps): ReactElement {
  const { formatTime } = useSkyFormatter(observer);
  return (
    <ListGroup>
      {bodyIds.map((id) => (
        <PositionRow
          key={id}
          object={getBody(id)}
          timeMs={timeMs}
          observer={observer}
          subtitle={formatTime(timeMs)}
        />
      ))}
    </ListGroup>
  );
}

interface MeteorConditionsProps {
  readonly radiant: Constellation;
  readonly viewing: MeteorViewing;
  readonly observer: Observer;
}

export function MeteorConditions({
  radiant,
  viewing,
  observer,
}: MeteorConditionsProps): ReactElement {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);
  const { timeMs, bestHours, moonlightFraction } = viewing;
  return (
    <ListGroup>
      <ReadingRow
        label={t('skyEvents.meteors.bestHours')}
        value={t('sky.timeRange', {
          start: formatTime(bestHours.startTimeMs),
          end: formatTime(bestHours.endTimeMs),
        })}
      />
      <ReadingRow
        label={t('sky.moonlight.title')}
        value={formatMoonlight(viewing, t)}
        caption={
          moonlightFraction > BRIGHT_MOON_FRACTION ? t('skyEvents.meteors.brightMoon') : undefined
        }
      />
      <PositionRow
        object={radiant}
        timeMs={timeMs}
        observer={observer}
        subtitle={t('skyEvents.meteors.radiant', { time: formatTime(timeMs) })}
      />
    </ListGroup>
  );
}

interface CentralPathBannerProps {
  readonly type: 'total' | 'annular';
  readonly greatestTimeMs: number;
}

/** The countries in which a solar eclipse is total or annular. */
export function CentralPathBanner({ type, greatestTimeMs }: CentralPathBannerProps): ReactElement {
  const { t, language } = useLocalization();
  const { result: cities } = useTask(
    useCallback(() => traceCentralPath(greatestTimeMs, language), [greatestTimeMs, language]),
  );
  const title = t(`skyEvents.${type}.path`);
  if (cities === null) {
    return <Banner icon="pending" title={title} />;
  }
  const countryNames = Array.from(new Set(cities.flatMap(({ countryName }) => countryName ?? [])));
  const message =
    countryNames.length > 0
      ? t('skyEvents.pathCountries', { names: countryNames.join(t('skyMap.nameSeparator')) })
      : t('skyEvents.remotePath');
  return <Banner icon="earth" title={title} message={message} />;
}
