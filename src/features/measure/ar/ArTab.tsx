import { type ReactElement, useState } from 'react';

import { CameraFailureView } from '../../../ui/camera/CameraFailureView';
import { ArSessionView, type ArSessionViewProps } from './ArSessionView';

/** Distance and area. After a failure, "Try again" starts a new AR session. */
export function ArTab(props: Omit<ArSessionViewProps, 'onError'>): ReactElement {
  const [error, setError] = useState<Error | null>(null);
  if (error === null) {
    return <ArSessionView {...props} onError={setError} />;
  }
  return <CameraFailureView cause={error.message} onRetry={() => setError(null)} />;
}
