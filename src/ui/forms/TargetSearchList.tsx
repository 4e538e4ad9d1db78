import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { searchTargets } from '../../store/targetQueries';
import type { Target } from '../../store/targets';
import { AppText } from '../components/AppText';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { SearchField } from './SearchField';

/** The search reaches the remaining targets. */
const MAXIMUM_ROW_COUNT = 20;
const MINIMUM_SEARCHABLE_TARGET_COUNT = 7;

interface TargetSearchListProps {
  readonly targets: readonly Target[];
  /** Precedes the targets while the query is empty. */
  readonly leadingRow?: ReactNode;
  readonly renderRow: (target: Target) => ReactElement;
}

/** The content of a sheet that selects from `targets`. A long list has a search field. */
export function TargetSearchList({
  targets,
  leadingRow,
  renderRow,
}: TargetSearchListProps): ReactElement {
  const { store } = useRuntime();
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const listedTargets = useMemo(
    () => searchTargets(targets, store.collections.getValue(), query).slice(0, MAXIMUM_ROW_COUNT),
    [query, store, targets],
  );
  return (
    <>
      {targets.length >= MINIMUM_SEARCHABLE_TARGET_COUNT && (
        <SearchField
          placeholder={t('targets.searchList.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {query === '' && leadingRow}
        {listedTargets.map((target) => (
          <Fragment key={target.id}>{renderRow(target)}</Fragment>
        ))}
      </View>
      {listedTargets.length === 0 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t(targets.length === 0 ? 'targets.searchList.noTargets' : 'targets.searchList.noMatch')}
        </AppText>
      )}
    </>
  );
}
