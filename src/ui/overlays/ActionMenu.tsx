import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../components/Action';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { useIsLargeText } from '../hooks/layoutHooks';
import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../theme/metrics';
import { Overlay } from './Overlay';
import { dismissAndRun } from './overlayState';

const APP_BAR_HEIGHT = 56;

export interface MenuAction extends Action {
  readonly isDestructive?: boolean;
}

interface ActionMenuProps {
  readonly label: string;
  readonly actions: readonly MenuAction[];
  /** The window coordinate of the top edge, such as a long press's `pageY`. Defaults to the app bar. */
  readonly anchorY?: number;
  /** Called whenever the menu closes, also just before an action runs. */
  readonly onDismiss: () => void;
}

/** Visible while mounted. It moves up from `anchorY` as far as it needs to fit. */
export function ActionMenu({ label, actions, anchorY, onDismiss }: ActionMenuProps): ReactElement {
  const { dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const maximumOffset = anchorY === undefined ? APP_BAR_HEIGHT : anchorY - insets.top;
  return (
    <Overlay
      label={label}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
    >
      <View style={[styles.spacer, { maxHeight: maximumOffset }]} />
      <Card
        fill={dark ? 'surfaceVariant' : 'background'}
        style={[styles.menu, isLargeText && styles.wideMenu]}
      >
        <ScrollView role="menu" alwaysBounceVertical={false}>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              role="menuitem"
              title={action.label}
              icon={action.icon}
              isDestructive={action.isDestructive}
              onPress={() => dismissAndRun(onDismiss, action.onPress)}
            />
          ))}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

/** The three-dot button of an app bar, with its menu. */
export function OverflowMenu({ actions }: Pick<ActionMenuProps, 'actions'>): ReactElement {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.actions.more');
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionMenu label={label} actions={actions} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  spacer: { flex: 1, pointerEvents: 'none' },
  menu: {
    flexShrink: 1,
    width: 248,
    borderRadius: RADII.banner,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)',
  },
  wideMenu: { width: '100%' },
});
