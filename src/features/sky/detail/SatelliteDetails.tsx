import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { classifyEpoch } from '../../../core/astronomy/satellites/elementAge';
import { isInLowOrbit, type SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { computeSatelliteEcefKm } from '../../../core/astronomy/satellites/propagation';
import type { Satellite } from '../../../core/astronomy/satellites/Satellite';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { SkeletonList } from '../../../ui/components/SkeletonList';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { SkyViewProps } from '../ObserverGate';
import { describeElementAge } from '../satellites/describeElementAge';
import { ElementBanners } from '../satellites/ElementBanners';
import { PassRow } from '../satellites/PassRow';
import { PassSheet } from '../satellites/PassSheet';
import { useElementActions } from '../satellites/useElementActions';
import { useVisiblePasses } from '../satellites/useVisiblePasses';
import { skyStyles } from '../skyStyles';
import { useSkyFormatter } from '../useSkyFormatter';
import { PositionReadings } from './PositionReadings';

const SEARCH_DAY_COUNT = 7;

interface SatelliteDetailsProps extends SkyViewProps {
  readonly satellite: Satellite;
}

function WeekPasses({ satellite, observer, nowMs }: SatelliteDetailsProps): ReactElement {
  const { t } = useLocalization();
  const { formatDay, formatTime } = useSkyFormatter(observer);
  const satellites = useMemo(() => [satellite], [satellite]);
  const { passes } = useVisiblePasses(satellites, SEARCH_DAY_COUNT, { observer, nowMs });
  const [selectedPass, setSelectedPass] = useState<SatellitePass | null>(null);

  if (passes === null) {
    return <SkeletonList rowCount={3} />;
  }
  if (passes.length === 0) {
    return (
      <Banner
        icon="eye-off-outline"
        title={t('skySatellites.passes.none')}
        message={t(
          isInLowOrbit(satellite)
            ? 'skySatellites.passes.explanation'
            : 'skySatellites.passes.tooHigh',
        )}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {passes.map((pass) => (
          <PassRow
            key={pass.start.timeMs}
            pass={pass}
            observer={observer}
            title={formatDay(pass.start.timeMs)}
            timeText={formatTime(pass.start.timeMs)}
            onPress={() => setSelectedPass(pass)}
          />
        ))}
      </ListGroup>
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

export function SatelliteDetails(props: SatelliteDetailsProps): ReactElement {
  const { satellite, observer, nowMs } = props;
  const localization = useLocalization();
  const { t } = localization;
  const actions = useElementActions();
  const freshness = classifyEpoch(satellite.epochTimeMs, nowMs);
  const hasPosition = computeSatelliteEcefKm(satellite, nowMs) !== null;
  const state = hasPosition || freshness === 'expired' ? freshness : 'decayed';
  const warning =
    state === 'fresh'
      ? null
      : {
          title: t(`skySatellites.${state}.title`),
          message: t(`skySatellites.${state}.message`),
        };
  return (
    <>
      <ElementBanners warning={warning} actions={actions} />
      {hasPosition && (
        <Card style={styles.position}>
          <PositionReadings object={satellite} observer={observer} />
        </Card>
      )}
      {hasPosition && <SectionHeader title={t('skySatellites.passes.week')} />}
      {hasPosition && <WeekPasses {...props} />}
      <ListGroup style={skyStyles.block}>
        <ReadingRow
          label={t('sky.detail.orbit')}
          value={describeElementAge(satellite.epochTimeMs, nowMs, localization)}
        />
        <ReadingRow
          label={t('sky.detail.properties.designation')}
          value={`NORAD ${satellite.elements.NORAD_CAT_ID}`}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  position: { marginTop: 12, paddingHorizontal: 16, paddingVertical: 12 },
});
