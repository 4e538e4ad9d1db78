import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ToastAnchor } from '../../ui/overlays/ToastHost';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';

/** With large text on a small phone the content scrolls, so that the map keeps a usable height. */
const MAXIMUM_CONTENT_HEIGHT_FRACTION = 0.3;

interface MapPanelProps extends PropsWithChildren {
  /** Buttons that stay visible below the content. */
  readonly footer?: ReactNode;
}

/** The sheet below a map. */
export function MapPanel({ footer, children }: MapPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAXIMUM_CONTENT_HEIGHT_FRACTION }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <ToastAnchor style={styles.footer}>
        <View style={styles.buttons}>{footer}</View>
      </ToastAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SCREEN_MARGIN,
    paddingBottom: 8,
    // The side borders lie outside the screen, and only the top edge shows.
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderBottomWidth: 0,
  },
  footer: { paddingTop: 12 },
  buttons: { gap: 12 },
  content: { gap: 8, paddingHorizontal: 4 },
});
