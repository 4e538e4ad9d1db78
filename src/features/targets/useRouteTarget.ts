import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Target } from '../../store/targets';
import { useEntity } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { useAppNavigation } from '../../ui/navigation/routes';

/** The target that a screen is about. The screen closes when the target is deleted. */
export function useRouteTarget(targetId: string): Target | undefined {
  const navigation = useAppNavigation();
  const target = useEntity(useRuntime().store.targets, targetId);
  const shouldClose = useIsFocused() && target === undefined;
  useEffect(() => {
    if (shouldClose) {
      navigation.pop();
    }
  }, [navigation, shouldClose]);
  return target;
}
