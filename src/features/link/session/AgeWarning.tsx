import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';

/** A clock icon and `text`, which can be nested in other text. */
export function AgeWarning({ text }: { readonly text: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <AppText variant="bodyMedium" color="warning">
      <View style={styles.icon}>
        <Icon name="clock-outline" size={15 * fontScale} color="warning" />
      </View>
      {`\u00a0${text}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // An inline view sits on the baseline.
  icon: { transform: [{ translateY: 2 }] },
});
