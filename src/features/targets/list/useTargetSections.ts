import { useEffect, useMemo, useState } from 'react';

import { TaskRunner } from '../../../runtime/Task';
import { prepareTargetSearch, searchTargets, sortTargets } from '../../../store/targetQueries';
import type { Target } from '../../../store/targets';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useCoarsePosition } from '../useCoarsePosition';
import { groupTargets, type TargetGroup } from './groupTargets';

interface TargetSection extends TargetGroup {
  /** Empty while the section is collapsed. */
  readonly data: readonly Target[];
}

interface TargetSections {
  readonly sections: readonly TargetSection[];
  readonly toggleSection: (key: string) => void;
}

/** The targets that match `query`, sorted and grouped. Each query has its own collapsed sections. */
export function useTargetSections(query: string): TargetSections {
  const { store } = useRuntime();
  const targets = useObservable(store.targets);
  const collections = useObservable(store.collections);
  const sortOrder = useObservable(store.targetSortOrder);
  const position = useCoarsePosition();
  const origin = sortOrder === 'distance' ? position : null;
  const [collapsedKeysByQuery, setCollapsedKeysByQuery] = useState(new Map<string, string[]>());
  const collapsedKeys = collapsedKeysByQuery.get(query) ?? [];

  useEffect(() => {
    const runner = new TaskRunner();
    void runner.runTask(() => prepareTargetSearch(targets));
    return () => runner.cancelTask();
  }, [targets]);

  const sortedTargets = useMemo(
    () => sortTargets(targets, sortOrder, origin),
    [targets, sortOrder, origin],
  );
  const groups = useMemo(
    () => groupTargets(searchTargets(sortedTargets, collections, query), collections),
    [sortedTargets, collections, query],
  );

  return {
    sections: groups
      .filter((group) => group.targets.length > 0)
      .map((group) => ({ ...group, data: collapsedKeys.includes(group.key) ? [] : group.targets })),
    toggleSection(key) {
      const newKeys = collapsedKeys.includes(key)
        ? collapsedKeys.filter((otherKey) => otherKey !== key)
        : [...collapsedKeys, key];
      setCollapsedKeysByQuery(new Map(collapsedKeysByQuery).set(query, newKeys));
    },
  };
}
