import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import type { Target } from '../../../store/targets';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { MapCanvas } from '../../map/canvas/MapCanvas';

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
      guideLineEnd={target}
      fitPoints={position ? [target, position] : targets}
    />
  );
}
