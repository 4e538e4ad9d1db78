import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../../ui/hooks/useLocalization';
import { MapButton } from './MapButton';

/** In the top corner of a static map. */
export function ExpandButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={styles.corner}>
      <MapButton icon="arrow-expand" label={t('targets.detail.expandMap')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Like the other buttons of a map, it is on the right in every language.
  corner: {
    position: 'absolute',
    inset: 8,
    direction: 'ltr',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
