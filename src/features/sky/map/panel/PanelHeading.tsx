import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../ui/components/AppText';
import { Touchable } from '../../../../ui/components/Touchable';
import { useLocalization } from '../../../../ui/hooks/useLocalization';
import { useAppNavigation } from '../../../../ui/navigation/routes';
import { RADII } from '../../../../ui/theme/metrics';

export const EMBLEM_SIZE = 48;

interface PanelHeadingProps extends PropsWithChildren {
  readonly objectId: string;
  readonly title: string;
  readonly subtitle: string;
}

/** Opens the object's details. `children` is its emblem. */
export function PanelHeading({
  objectId,
  title,
  subtitle,
  children,
}: PanelHeadingProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityHint={t('skyMap.detailsHint')}
      onPress={() => navigation.navigate('SkyObject', { objectId })}
      style={styles.heading}
    >
      {children}
      <View style={styles.texts}>
        <AppText variant="titleLarge">{title}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADII.field,
  },
  texts: { flex: 1 },
});
