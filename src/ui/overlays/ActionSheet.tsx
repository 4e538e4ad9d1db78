import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../components/ListRow';
import type { MenuAction } from './ActionMenu';
import { BottomSheet } from './BottomSheet';
import { dismissAndRun } from './overlayState';

interface ActionSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly actions: readonly MenuAction[];
  /** Called whenever the sheet closes, also just before an action runs. */
  readonly onDismiss: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View role="menu">
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            role="menuitem"
            title={label}
            onPress={() => dismissAndRun(sheetProps.onDismiss, onPress)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
