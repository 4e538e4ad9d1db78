import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useLocalization } from '../hooks/useLocalization';
import { useAppNavigation } from '../navigation/routes';
import { SCREEN_MARGIN } from '../theme/metrics';

interface AppBarProps extends PropsWithChildren {
  readonly title?: string;
  /** `close` is for a task that the user finishes or abandons. */
  readonly navigationIcon?: 'back' | 'close';
}

/** The top bar of a stack screen. `children` are the actions at its end. */
export function AppBar({ title, navigationIcon = 'back', children }: AppBarProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={navigationIcon === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.actions.${navigationIcon}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="titleLarge" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface TabHeaderProps extends PropsWithChildren {
  readonly title: string;
}

/** The large title of a tab. `children` are the actions at its end. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.bar, styles.tabHeader]}>
      <AppText role="heading" variant="headlineMedium" style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 4, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginHorizontal: 4 },
  tabHeader: { paddingStart: SCREEN_MARGIN },
  tabTitle: { flex: 1 },
});
