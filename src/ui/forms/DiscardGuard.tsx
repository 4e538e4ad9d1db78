import {
  CommonActions,
  type NavigationAction,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLocalization } from '../hooks/useLocalization';
import { useAppNavigation } from '../navigation/routes';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DiscardGuardProps {
  readonly hasUnsavedInput: boolean;
}

/**
 * Asks before a back button or back gesture discards typed input. A form leaves after saving with
 * `popTo` or `replace`, which pass without a question. When a screen above the form leaves that
 * way, the navigation stops at the form.
 */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function closeScreensAbove(): void {
    const state = navigation.getState();
    const index = state.routes.findIndex(({ key }) => key === route.key);
    const routes = state.routes.slice(0, index + 1);
    navigation.dispatch(CommonActions.reset({ ...state, index, routes }));
  }

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (!navigation.isFocused()) {
      closeScreensAbove();
    } else if (action.type === 'GO_BACK' || action.type === 'POP') {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    blockedAction && (
      <ConfirmDialog
        icon="pencil-off-outline"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
