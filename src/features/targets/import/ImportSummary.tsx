import type { ReactElement } from 'react';

import type { ImportPlan } from '../../../runtime/targets/planImport';
import { IconTile } from '../../../ui/components/IconTile';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';

interface ImportSummaryProps {
  readonly fileName: string;
  readonly plan: ImportPlan;
}

export function ImportSummary({ fileName, plan }: ImportSummaryProps): ReactElement {
  const { t, formatter } = useLocalization();
  const placeCount = plan.newWaypoints.length + plan.duplicateCount;
  const trackAndRouteCount =
    plan.tracks.filter(({ segments }) => segments.length > 0).length +
    plan.routes.filter(({ points }) => points.length > 0).length;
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
      {plan.duplicateCount > 0 && (
        <ListRow
          leading={<IconTile icon="check-all" />}
          title={t('targets.import.duplicates')}
          subtitle={t('targets.import.duplicatesDetail')}
          value={formatter.formatNumber(plan.duplicateCount)}
        />
      )}
      {trackAndRouteCount > 0 && (
        <ListRow
          leading={<IconTile icon="map-marker-path" />}
          title={t('targets.import.tracks')}
          subtitle={t('targets.import.tracksDetail')}
          value={formatter.formatNumber(trackAndRouteCount)}
        />
      )}
    </ListGroup>
  );
}
