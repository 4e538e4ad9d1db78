import { type PropsWithChildren, type ReactElement, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { Banner } from '../../../ui/components/Banner';
import { AnnouncedStateView } from '../../../ui/components/StateView';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { usePositionState } from '../../../ui/hooks/usePositionState';
import { ScreenContent } from '../../../ui/layout/Screen';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import type { MapContent } from './MapContent';
import { MapScene } from './MapScene';

const STATIC_MAP_HEIGHT = 204;

interface MapCanvasProps extends MapContent, PropsWithChildren {
  /** By default the map fills its parent, and a static map is a card of a fixed height. */
  readonly style?: StyleProp<ViewStyle>;
}

function MapFailure(props: {
  readonly isStatic: boolean;
  readonly onRetry: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const state = {
    icon: 'map-marker-off-outline',
    title: t('map.unavailable.title'),
    message: t('map.unavailable.message'),
  } as const;
  const retryAction = { label: t('common.actions.retry'), onPress: props.onRetry };
  return props.isStatic ? (
    <Banner {...state} action={retryAction} style={styles.failureBanner} />
  ) : (
    <ScreenContent>
      <AnnouncedStateView {...state} tone="error" secondaryAction={retryAction} />
    </ScreenContent>
  );
}

/** A map that works with or without tiles. `children` are drawn on top of it. */
export function MapCanvas({ style, children, ...content }: MapCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const { position } = usePositionState();
  const { userPosition = position, isStatic = false } = content;
  const [size, setSize] = useState<ScreenSize | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out with no area.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        isStatic ? styles.card : styles.fill,
        content.hasPanel && !hasFailed && styles.belowPanel,
        { borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {hasFailed && <MapFailure isStatic={isStatic} onRetry={() => setHasFailed(false)} />}
      {!hasFailed && size && (
        <MapScene
          content={{ ...content, userPosition }}
          size={size}
          onError={() => setHasFailed(true)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  belowPanel: { marginBottom: -RADII.sheet },
  card: {
    height: STATIC_MAP_HEIGHT,
    borderRadius: RADII.card,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  failureBanner: { marginHorizontal: SCREEN_MARGIN },
});
