import type { ReactElement } from 'react';

import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../core/units/time';
import { useUnixTimeMs } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';
import type { Observer } from '../../observer/model/Observer';
import { formatSkyObjectName } from '../model/skyNames';
import { Timeline } from '../Timeline';
import { useSkyFormatter } from '../useSkyFormatter';
import { describeElementAge } from './describeElementAge';
import { PassActions } from './PassActions';
import { PassPlot } from './PassPlot';

const STAGES = ['start', 'peak', 'end'] as const;

interface PassSheetProps {
  readonly pass: SatellitePass;
  readonly observer: Observer;
  readonly onDismiss: () => void;
}

export function PassSheet({ pass, observer, onDismiss }: PassSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { formatDay } = useSkyFormatter(observer);
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const { satellite, start, peak, end } = pass;
  // A pass that the Earth's shadow cuts short can be highest at one of its ends.
  const hasDistinctPeak =
    Math.min(peak.timeMs - start.timeMs, end.timeMs - peak.timeMs) > MS_PER_SECOND;
  const stages = STAGES.filter((stage) => stage !== 'peak' || hasDistinctPeak);
  return (
    <BottomSheet
      title={formatSkyObjectName(satellite, localization)}
      subtitle={`${formatDay(pass.start.timeMs)} · ${describeElementAge(satellite.epochTimeMs, nowMs, localization)}`}
      onDismiss={onDismiss}
      footer={<PassActions pass={pass} observer={observer} nowMs={nowMs} onDismiss={onDismiss} />}
    >
      <PassPlot pass={pass} observer={observer} size={248} />
      <Timeline
        observer={observer}
        entries={stages.map((stage) => ({
          title: t(`skySatellites.passes.stages.${stage}`),
          timeMs: pass[stage].timeMs,
          position: pass[stage],
        }))}
      />
    </BottomSheet>
  );
}
