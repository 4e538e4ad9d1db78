import type { ReactElement } from 'react';

import { Card } from '../../../ui/components/Card';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useEntity, useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../../ui/navigation/routes';

/** Opens the collection of the last averaged point. Renders nothing if it had none. */
export function SurveyCollectionCard(): ReactElement | null {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const collection = useEntity(store.collections, useObservable(store.surveyCollectionId));
  if (collection === undefined) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="vector-polygon"
        title={collection.name}
        subtitle={t('survey.boundary.description')}
        hasChevron
        onPress={() => navigation.navigate('Boundary', { collectionId: collection.id })}
      />
    </Card>
  );
}
