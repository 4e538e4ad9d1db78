import type { ReactElement } from 'react';

import { classifyEpoch } from '../../../core/astronomy/satellites/elementAge';
import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { RowValue } from '../RowValue';
import { useSkyFormatter } from '../useSkyFormatter';
import { PassThumbnail } from './PassPlot';

interface PassRowProps {
  readonly pass: SatellitePass;
  readonly observer: Observer;
  readonly title: string;
  readonly timeText: string;
  readonly onPress: () => void;
}

/** The directions and the peak altitude of a pass, in words. */
export function usePassPathText({ start, peak, end }: SatellitePass, observer: Observer): string {
  const { t, formatter } = useLocalization();
  const { formatAzimuth } = useSkyFormatter(observer);
  return t('skySatellites.passes.spokenPath', {
    from: formatAzimuth(start.azimuthDeg).spokenText,
    to: formatAzimuth(end.azimuthDeg).spokenText,
    angle: formatter.formatAngle(peak.altitudeDeg).spokenText,
  });
}

export function PassRow({ pass, observer, title, timeText, onPress }: PassRowProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { formatAzimuth } = useSkyFormatter(observer);
  const { satellite, start, peak, end } = pass;
  const duration = formatter.formatDuration(end.timeMs - start.timeMs);
  const peakAngle = formatter.formatAngle(peak.altitudeDeg);
  const [from, to] = [start, end].map(({ azimuthDeg }) => formatAzimuth(azimuthDeg));
  const spokenPath = usePassPathText(pass, observer);
  const flags =
    classifyEpoch(satellite.epochTimeMs, start.timeMs) === 'fresh'
      ? []
      : [t('skySatellites.passes.staleFlag')];
  return (
    <ListRow
      aria-label={[title, timeText, duration.spokenText, spokenPath, ...flags].join(', ')}
      leading={<PassThumbnail pass={pass} observer={observer} />}
      title={title}
      subtitle={[timeText, duration.text, ...flags].join(' · ')}
      trailing={
        <RowValue
          value={t('skySatellites.passes.peak', { angle: peakAngle.text })}
          detail={
            from.unit === to.unit
              ? from.unit
              : t('skySatellites.passes.path', { from: from.unit, to: to.unit })
          }
        />
      }
      stacksTrailing
      onPress={onPress}
    />
  );
}
