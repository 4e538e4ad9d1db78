import type { ReactElement } from 'react';

import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MAXIMUM_IMPORTED_TRACK_COUNT } from '../../track/model/planTrackImport';
import type { ImportPlan } from '../model/planImport';

interface ImportSummaryProps {
  readonly fileName: string;
  readonly plan: ImportPlan;
}

export function ImportSummary({ fileName, plan }: ImportSummaryProps): ReactElement {
  const { t, formatter } = useLocalization();
  const placeCount = plan.newWaypoints.length + plan.duplicateCount;
  const duplicateCount = plan.duplicateCount + plan.duplicateTrackCount;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="file-marker-outline" tone="primary" />}
        title={fileName || plan.format.toUpperCase()}
        subtitle={t('targets.library.count', {
          count: placeCount,
          value: formatter.formatNumber(placeCount),
        })}
        maximumLineCount={2}
      />
      {duplicateCount > 0 && (
        <ListRow
          leading={<IconTile icon="check-all" />}
          title={t('targets.import.duplicates')}
          subtitle={t('targets.import.duplicatesDetail')}
          value={formatter.formatNumber(duplicateCount)}
        />
      )}
      {plan.newTracks.length > 0 && (
        <ListRow
          leading={<IconTile icon="map-marker-path" />}
          title={t('targets.import.tracks')}
          subtitle={t('track.import.detail')}
          value={formatter.formatNumber(plan.newTracks.length)}
        />
      )}
      {plan.excessTrackCount > 0 && (
        <ListRow
          leading={<IconTile icon="alert-outline" tone="warning" />}
          title={t('track.import.excess')}
          subtitle={t('track.import.excessDetail', {
            maximum: formatter.formatNumber(MAXIMUM_IMPORTED_TRACK_COUNT),
          })}
          value={formatter.formatNumber(plan.excessTrackCount)}
        />
      )}
    </ListGroup>
  );
}
