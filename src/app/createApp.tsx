import type { ComponentType } from 'react';

import type { Services } from '../services/Services';
import { App } from './App';
import { createRuntime } from './createRuntime';

/** Creates the runtime once, so that it outlives the activity or scene that mounts the app. */
export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);
  return () => <App runtime={runtime} />;
}
