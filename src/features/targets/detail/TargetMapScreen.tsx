import type { ReactElement } from 'react';

import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { useRouteTarget } from '../useRouteTarget';
import { TargetMap } from './TargetMap';

export function TargetMapScreen({ route }: StackScreenProps<'TargetMap'>): ReactElement | null {
  const target = useRouteTarget(route.params.targetId);
  if (target === undefined) {
    return null;
  }
  return (
    <Screen>
      <AppBar title={target.name} />
      <TargetMap target={target} />
    </Screen>
  );
}
