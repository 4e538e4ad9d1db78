import type { ReactElement } from 'react';

import { IconButton } from '../../ui/components/IconButton';
import { useOpenOnWatch } from './useOpenOnWatch';

interface OpenOnWatchButtonProps {
  readonly destinationId: string;
}

/** Absent without a paired watch. */
export function OpenOnWatchButton({ destinationId }: OpenOnWatchButtonProps): ReactElement | null {
  const action = useOpenOnWatch(destinationId);
  return action && <IconButton {...action} variant="tonal" />;
}
