import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import type { Target } from '../../../store/targets';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen } from '../../../ui/layout/Screen';
import type { StackScreenProps } from '../../../ui/navigation/routes';
import { MapCanvas } from '../../map/canvas/MapCanvas';
import { useRouteTarget } from '../useRouteTarget';

interface TargetMapProps extends PropsWithChildren {
  readonly target: Target;
  readonly isStatic?: boolean;
}

/** Shows the target, the user and the line between them. */
export function TargetMap({ target, ...canvasProps }: TargetMapProps): ReactElement {
  const { position } = usePositionState();
  const targets = useMemo(() => [target], [target]);
  return (
    <MapCanvas
      {...canvasProps}
      targets={targets}
      subject={target}
      guideLineEnd={target}
      fitPoints={position ? [target, position] : targets}
    />
  );
}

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
