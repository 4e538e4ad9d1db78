import { memo, type ReactElement, useDeferredValue } from 'react';

import type { NaturalObject } from '../../../core/astronomy/ephemeris';
import { findNight } from '../../../core/astronomy/night';
import { listNightHighlights, type NightHighlight } from '../../../core/astronomy/nightOutlook';
import { selectTonightObjects } from '../../../core/astronomy/selectTonightObjects';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import type { Observer } from '../../observer/model/Observer';
import { ObserverBanner } from '../../observer/ObserverBanner';
import type { SkyViewProps } from '../ObserverGate';
import { PositionRow } from '../PositionRow';
import { SkyObjectRow } from '../SkyObjectRow';
import { skyStyles } from '../skyStyles';
import { useSatellites } from '../useSatelliteCatalog';
import { useSkyFormatter } from '../useSkyFormatter';
import { NightCard } from './NightCard';
import { OutlookCard } from './OutlookCard';
import { SatelliteSection } from './SatelliteSection';
import { TwilightSection } from './TwilightSection';

interface ObjectSectionProps {
  readonly title: string;
  readonly detail?: string;
  readonly objects: readonly NaturalObject[];
  readonly observer: Observer;
  /** Adds a row that opens the whole catalogue of this kind. */
  readonly catalogKind?: 'star' | 'deepSky';
}

function ObjectSection({
  title,
  detail,
  objects,
  observer,
  catalogKind,
}: ObjectSectionProps): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  if (objects.length === 0 && catalogKind === undefined) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <ListGroup>
        {objects.map((object) => (
          <SkyObjectRow key={object.id} object={object} observer={observer} />
        ))}
        {catalogKind && (
          <ListRow
            title={t(`sky.tonight.catalogs.${catalogKind}`)}
            hasChevron
            onPress={() => navigation.navigate('SkySearch', { kind: catalogKind })}
          />
        )}
      </ListGroup>
    </>
  );
}

interface HighlightSectionProps {
  readonly title: string;
  readonly highlights: readonly NightHighlight[];
  readonly observer: Observer;
}

/** Each highlight that is still to come, at its best time. */
function HighlightSection({
  title,
  highlights,
  observer,
}: HighlightSectionProps): ReactElement | null {
  const { t } = useLocalization();
  const { formatTime } = useSkyFormatter(observer);
  const navigation = useAppNavigation();
  const rows = highlights
    .flatMap(({ object, bestTimeMs }) =>
      bestTimeMs === null ? [] : [{ object, timeMs: bestTimeMs }],
    )
    .sort((first, second) => first.timeMs - second.timeMs);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {rows.map(({ object, timeMs }) => (
          <PositionRow
            key={object.id}
            object={object}
            timeMs={timeMs}
            observer={observer}
            subtitle={t('skyEvents.bestTime', { time: formatTime(timeMs) })}
            onPress={() => navigation.navigate('SkyObject', { objectId: object.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

export const TonightTab = memo(function TonightTab({
  observer,
  nowMs,
}: SkyViewProps): ReactElement {
  const { t } = useLocalization();
  const satellites = useSatellites();
  // The sections that start out of view follow in an interruptible render.
  const hasLowerSections = useDeferredValue(true, false);
  const night = findNight(observer, nowMs);
  const { nakedEyeBodies, brightStars, binocularObjects, bodiesBelowHorizon } =
    selectTonightObjects(observer, nowMs);
  const highlights = listNightHighlights(observer, night, nowMs);
  const isDaytime = nowMs < night.startTimeMs;
  return (
    <ScreenContent>
      <ObserverBanner observer={observer} style={skyStyles.block} />
      <OutlookCard night={night} observer={observer} nowMs={nowMs} />
      <NightCard
        night={night}
        objects={highlights.map(({ object }) => object)}
        observer={observer}
        nowMs={nowMs}
      />
      {isDaytime && (
        <HighlightSection
          title={t('sky.tonight.highlights')}
          highlights={highlights}
          observer={observer}
        />
      )}
      {/* The Moon decides how dark the night is, so it stays at the top after it has set. */}
      <ObjectSection
        title={t('sky.tonight.moonDown')}
        objects={bodiesBelowHorizon.filter(({ id }) => id === 'moon')}
        observer={observer}
      />
      <ObjectSection
        title={t('sky.tonight.upNow')}
        detail={t('sky.tonight.columns')}
        objects={nakedEyeBodies}
        observer={observer}
      />
      {!isDaytime && (
        <HighlightSection
          title={t('sky.tonight.later')}
          highlights={highlights.filter(({ object }) => bodiesBelowHorizon.includes(object))}
          observer={observer}
        />
      )}
      {hasLowerSections && (
        <>
          {satellites && (
            <SatelliteSection satellites={satellites} observer={observer} nowMs={nowMs} />
          )}
          <ObjectSection
            title={t('sky.tonight.stars')}
            objects={brightStars}
            observer={observer}
            catalogKind="star"
          />
          <ObjectSection
            title={t('sky.tonight.binoculars')}
            objects={binocularObjects}
            observer={observer}
            catalogKind="deepSky"
          />
          <ObjectSection
            title={t('sky.tonight.belowHorizon')}
            objects={bodiesBelowHorizon.filter(({ id }) => id !== 'moon')}
            observer={observer}
          />
          <TwilightSection night={night} observer={observer} />
        </>
      )}
    </ScreenContent>
  );
});
