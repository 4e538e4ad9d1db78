import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/components/AppText';
import { useIsCompactLayout } from '../../ui/hooks/layoutHooks';

interface StepHeadingProps {
  readonly title: string;
  readonly message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={isCompact ? 'titleLarge' : 'headlineMedium'}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'bodyMedium' : 'bodyLarge'} color="onSurfaceVariant">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 8, gap: 8 },
});
