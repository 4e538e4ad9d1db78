import type { ReactElement } from 'react';

import type { BackupTables } from '../../store/backupSchema';
import { AppText } from '../../ui/components/AppText';
import type { IconName } from '../../ui/components/Icon';
import { ListGroup } from '../../ui/components/ListGroup';
import { ListRow } from '../../ui/components/ListRow';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { CONTENT_KINDS, type ContentKind, countContent } from './model/BackupContent';

const ICONS: Record<ContentKind, IconName> = {
  targets: 'map-marker-multiple-outline',
  collections: 'folder-outline',
  tracks: 'map-marker-path',
  measurements: 'ruler',
  photos: 'image-outline',
};

export function ContentList({ tables }: { readonly tables: BackupTables }): ReactElement {
  const { t, formatter } = useLocalization();
  const counts = countContent(tables);
  return (
    <ListGroup>
      {CONTENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          accessible
          icon={ICONS[kind]}
          title={t(`backup.kinds.${kind}`)}
          trailing={<AppText variant="titleMedium">{formatter.formatNumber(counts[kind])}</AppText>}
        />
      ))}
    </ListGroup>
  );
}
