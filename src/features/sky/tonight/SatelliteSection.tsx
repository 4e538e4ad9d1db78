import { type ReactElement, useMemo } from 'react';

import {
  classifyEpoch,
  isFeatured,
  summarizeElements,
} from '../../../core/astronomy/satellites/elementAge';
import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { formatSkyObjectName } from '../model/skyNames';
import type { SkyViewProps } from '../ObserverGate';
import { describeElementAge } from '../satellites/describeElementAge';
import { describeElementWarning, ElementBanners } from '../satellites/ElementBanners';
import { PassRow } from '../satellites/PassRow';
import { useElementActions } from '../satellites/useElementActions';
import { useVisiblePasses } from '../satellites/useVisiblePasses';
import { useSkyFormatter } from '../useSkyFormatter';

const SEARCH_DAY_COUNT = 3;

interface SatelliteSectionProps extends SkyViewProps {
  readonly satellites: readonly Satellite[];
}

/** The state of the elements, the Space Station, and each other featured satellite with a pass. */
export function SatelliteSection({
  satellites,
  observer,
  nowMs,
}: SatelliteSectionProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const { formatNearTime } = useSkyFormatter(observer);
  const featuredSatellites = useMemo(() => satellites.filter(isFeatured), [satellites]);
  const { passes } = useVisiblePasses(featuredSatellites, SEARCH_DAY_COUNT, { observer, nowMs });
  const actions = useElementActions();
  const warning = describeElementWarning(summarizeElements(satellites, nowMs), nowMs, localization);
  const noPassText = t(
    passes === null ? 'skySatellites.passes.searching' : 'skySatellites.passes.noneSoon',
  );

  function renderRow(satellite: Satellite, index: number): ReactElement | null {
    const pass = passes?.find((candidate) => candidate.satellite.id === satellite.id);
    if (pass === undefined && index > 0) {
      return null;
    }
    const rowProps = {
      title: formatSkyObjectName(satellite, localization),
      onPress: () => navigation.navigate('SkyObject', { objectId: satellite.id }),
    };
    return pass ? (
      <PassRow
        key={satellite.id}
        {...rowProps}
        pass={pass}
        observer={observer}
        timeText={t('skySatellites.passes.next', {
          time: formatNearTime(pass.start.timeMs, nowMs),
        })}
      />
    ) : (
      <ListRow
        key={satellite.id}
        {...rowProps}
        leading={
          <SkyObjectGlyph object={satellite} unixTimeMs={nowMs} latitudeDeg={observer.lat} />
        }
        subtitle={
          classifyEpoch(satellite.epochTimeMs, nowMs) === 'expired'
            ? describeElementAge(satellite.epochTimeMs, nowMs, localization)
            : noPassText
        }
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('skySatellites.title')}
        detail={describeElementAge(satellites[0].epochTimeMs, nowMs, localization)}
      />
      <ListGroup>
        {featuredSatellites.map(renderRow)}
        <ListRow
          leading={<IconTile icon="orbit" tone="neutral" />}
          title={t('skySatellites.open')}
          hasChevron
          onPress={() => navigation.navigate('Satellites')}
        />
      </ListGroup>
      <ElementBanners warning={warning} actions={actions} />
    </>
  );
}
