import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { StateView } from '../../../ui/components/StateView';
import { useAnnouncement } from '../../../ui/hooks/useAnnouncement';

interface OutcomeViewProps extends Omit<ComponentProps<typeof StateView>, 'children'> {
  readonly footnote?: string;
}

/** The end of a long step. It announces itself, because no action of the user opens it. */
export function OutcomeView({ footnote, ...stateProps }: OutcomeViewProps): ReactElement {
  useAnnouncement(stateProps.title);
  return (
    <StateView {...stateProps}>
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
    </StateView>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 12 },
});
