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
    <ToastAnchor>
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
        {footer}
      </View>
    </ToastAnchor>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 12,
    padding: SCREEN_MARGIN,
    paddingBottom: 8,
    // The side borders lie outside the screen, and only the top edge shows.
    marginHorizontal: -1,
    borderWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderBottomWidth: 0,
  },
  content: { gap: 8, paddingHorizontal: 4 },
});
