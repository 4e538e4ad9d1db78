import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PickedFile } from '../../services/media/fileExchange';
import { useFailureToast } from '../hooks/useFailureToast';
import type { StackRoutes } from './routes';

type ImportRoute = RouteProp<StackRoutes, 'ImportTargets' | 'OfflineMaps' | 'RestoreBackup'>;

/** Calls `importFile` once if the screen was opened with a file from another app. */
export function useRouteFile(importFile: (file: PickedFile) => Promise<void>): void {
  const routeFile = useRoute<ImportRoute>().params?.file;
  const showFailure = useFailureToast();
  const handleFile = useEffectEvent((file: PickedFile) => void importFile(file).catch(showFailure));
  useEffect(() => {
    if (routeFile !== undefined) {
      handleFile(routeFile);
    }
  }, [routeFile]);
}
