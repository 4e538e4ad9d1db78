import { memo, type ReactElement } from 'react';

import type { NaturalObject } from '../../../core/astronomy/ephemeris';
import { findNight } from '../../../core/astronomy/night';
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
import { SkyObjectRow } from '../SkyObjectRow';
import { skyStyles } from '../skyStyles';
import { useSatellites } from '../useSatelliteCatalog';
import { NightCard } from './NightCard';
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

export const TonightTab = memo(function TonightTab({
  observer,
  nowMs,
}: SkyViewProps): ReactElement {
  const { t } = useLocalization();
  const satellites = useSatellites();
  const night = findNight(observer, nowMs);
  const { nakedEyeBodies, brightStars, binocularObjects, bodiesBelowHorizon } =
    selectTonightObjects(observer, nowMs);
  return (
    <ScreenContent>
      <ObserverBanner observer={observer} style={skyStyles.block} />
      <NightCard night={night} observer={observer} nowMs={nowMs} />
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
      {satellites && <SatelliteSection satellites={satellites} observer={observer} nowMs={nowMs} />}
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
    </ScreenContent>
  );
});
