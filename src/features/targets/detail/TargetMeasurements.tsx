import type { ReactElement } from 'react';

import type { Target } from '../../../store/targets';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ReadingRow } from '../../../ui/components/ReadingRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';

/** The altitude and how the position was measured. Renders nothing when none of that is known. */
export function TargetMeasurements({ target }: { readonly target: Target }): ReactElement | null {
  const { t, formatter } = useLocalization();
  const { accuracyM, alt, fixType, readingCount = null, poleHeightM = null } = target;
  if ([accuracyM, alt, fixType, readingCount].every((value) => value === null)) {
    return null;
  }
  return (
    <ListGroup>
      {(accuracyM !== null || fixType !== null) && (
        <ReadingRow
          label={t('gnss.accuracy')}
          caption={fixType ? t('gnss.fix.label', { name: t(`gnss.fix.${fixType}`) }) : undefined}
          value={accuracyM === null ? null : formatter.formatPreciseAccuracy(accuracyM)}
        />
      )}
      {alt !== null && (
        <ReadingRow
          label={t('compass.readings.altitude')}
          value={formatter.formatLength(alt, { fractionDigitCount: fixType === 'fixed' ? 2 : 0 })}
        />
      )}
      {readingCount !== null && (
        <ReadingRow
          label={t('survey.point.samples')}
          value={formatter.formatNumber(readingCount)}
          caption={
            target.measuredAt
              ? formatter.formatDayAndTime(Date.parse(target.measuredAt))
              : undefined
          }
        />
      )}
      {poleHeightM !== null && poleHeightM > 0 && (
        <ReadingRow
          label={t('survey.point.poleHeight')}
          value={formatter.formatLength(poleHeightM, { fractionDigitCount: 2 })}
        />
      )}
    </ListGroup>
  );
}
