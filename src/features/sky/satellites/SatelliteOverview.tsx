import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { summarizeElements } from '../../../core/astronomy/satellites/elementAge';
import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { Banner } from '../../../ui/components/Banner';
import { ListGroup, ListGroupItem } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { ObserverBanner } from '../../observer/ObserverBanner';
import { formatSkyObjectName } from '../model/skyNames';
import type { SkyViewProps } from '../ObserverGate';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import { ElementStatusCard } from './ElementStatusCard';
import { PassRow } from './PassRow';
import { PassSheet } from './PassSheet';
import { MAXIMUM_SEARCHED_SATELLITE_COUNT, useVisiblePasses } from './useVisiblePasses';

interface SatelliteOverviewProps extends SkyViewProps {
  readonly satellites: readonly Satellite[];
}

function EmptyPassList({ progress }: { readonly progress: number | null }): ReactElement {
  const { t } = useLocalization();
  return progress === null ? (
    <Banner
      icon="eye-off-outline"
      title={t('sky.passes.none')}
      message={t('sky.passes.explanation')}
    />
  ) : (
    <Banner
      icon="pending"
      title={t('sky.passes.searching')}
      message={t('sky.percent', { percent: Math.round(100 * progress) })}
    />
  );
}

/** The state of the elements, and every visible pass of the next 24 hours. */
export function SatelliteOverview({
  satellites,
  observer,
  nowMs,
}: SatelliteOverviewProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const { formatNearTime } = useSkyFormatter(observer);
  const search = useVisiblePasses(satellites, 1, { observer, nowMs });
  const [selectedPass, setSelectedPass] = useState<SatellitePass | null>(null);
  const passes = search.passes ?? [];
  const summary = summarizeElements(satellites, nowMs);
  const { usableCount } = summary;
  const maximum = MAXIMUM_SEARCHED_SATELLITE_COUNT;

  const header = (
    <>
      <ElementStatusCard summary={summary} nowMs={nowMs} />
      {usableCount > 0 && (
        <>
          <ListGroup style={skyStyles.block}>
            <ListRow
              title={t('sky.satellites.all')}
              value={formatter.formatNumber(usableCount)}
              hasChevron
              onPress={() => navigation.navigate('SkySearch', { kind: 'satellite' })}
            />
          </ListGroup>
          <ObserverBanner observer={observer} style={skyStyles.block} />
          <SectionHeader
            title={t('sky.passes.day')}
            detail={usableCount > maximum ? t('sky.passes.limited', { maximum }) : undefined}
          />
        </>
      )}
    </>
  );
  return (
    <>
      <FlatList
        data={passes}
        keyExtractor={({ satellite, start }) => `${satellite.id} ${start.timeMs}`}
        windowSize={3}
        contentContainerStyle={skyStyles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          usableCount > 0 ? <EmptyPassList progress={search.progress} /> : undefined
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === passes.length - 1}>
            <PassRow
              pass={item}
              observer={observer}
              title={formatSkyObjectName(item.satellite, localization)}
              timeText={formatNearTime(item.start.timeMs, nowMs)}
              onPress={() => setSelectedPass(item)}
            />
          </ListGroupItem>
        )}
      />
      {selectedPass && (
        <PassSheet
          pass={selectedPass}
          observer={observer}
          onDismiss={() => setSelectedPass(null)}
        />
      )}
    </>
  );
}
