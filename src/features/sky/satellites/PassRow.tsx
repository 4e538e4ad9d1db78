import type { ReactElement } from 'react';

import { classifyEpoch } from '../../../core/astronomy/satellites/elementAge';
import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import type { Observer } from '../../observer/model/Observer';
import { SkyObjectGlyph } from '../glyphs/SkyObjectGlyph';
import { RowValue } from '../RowValue';
import { useSkyFormatter } from '../useSkyFormatter';

interface PassRowProps {
  readonly pass: SatellitePass;
  readonly observer: Observer;
  readonly title: string;
  readonly timeText: string;
  readonly onPress: () => void;
}

export function PassRow({ pass, observer, title, timeText, onPress }: PassRowProps): ReactElement {
  const { t, formatter } = useLocalization();
  const { formatAzimuth } = useSkyFormatter(observer);
  const { satellite, start, peak, end } = pass;
  const duration = formatter.formatDuration(end.timeMs - start.timeMs);
  const peakAngle = formatter.formatAngle(peak.altitudeDeg);
  const [from, to] = [start, end].map(({ azimuthDeg }) => formatAzimuth(azimuthDeg));
  const spokenPath = t('sky.passes.spokenPath', {
    from: from.spokenText,
    to: to.spokenText,
    angle: peakAngle.spokenText,
  });
  const flags =
    classifyEpoch(satellite.epochTimeMs, start.timeMs) === 'fresh'
      ? []
      : [t('sky.passes.staleFlag')];
  return (
    <ListRow
      aria-label={[title, timeText, duration.spokenText, spokenPath, ...flags].join(', ')}
      leading={
        <SkyObjectGlyph object={satellite} unixTimeMs={start.timeMs} latitudeDeg={observer.lat} />
      }
      title={title}
      subtitle={[timeText, duration.text, ...flags].join(' · ')}
      trailing={
        <RowValue
          value={t('sky.passes.peak', { angle: peakAngle.text })}
          detail={
            from.unit === to.unit
              ? from.unit
              : t('sky.passes.path', { from: from.unit, to: to.unit })
          }
        />
      }
      stacksTrailing
      onPress={onPress}
    />
  );
}
