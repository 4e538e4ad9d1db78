import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnnouncedStateView } from '../../ui/components/AnnouncedStateView';
import { AppText } from '../../ui/components/AppText';
import type { StateViewProps } from '../../ui/components/StateView';

interface OutcomeViewProps extends Omit<StateViewProps, 'children'> {
  readonly footnote?: string;
}

/** The result of an export or a restore. */
export function OutcomeView({ footnote, ...stateProps }: OutcomeViewProps): ReactElement {
  return (
    <AnnouncedStateView {...stateProps}>
      {footnote !== undefined && (
        <AppText
          variant="labelMedium"
          color="onSurfaceVariant"
          align="center"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </AnnouncedStateView>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 12 },
});
