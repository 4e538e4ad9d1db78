import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { Touchable } from '../../../ui/components/Touchable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { ControlSurface, MapButton } from './MapButton';

/** In dp, with the outline and the gap. */
export const BUTTON_PITCH = 58;
const ZOOM_BUTTONS_HEIGHT = 99;

/** The height of the zoom buttons and of `buttonCount` others in one column. */
export function computeColumnHeight(buttonCount: number): number {
  return ZOOM_BUTTONS_HEIGHT + buttonCount * BUTTON_PITCH;
}

/** What the buttons need from the camera of a map or of a trail's grid. */
export interface CameraCommands {
  readonly mode: 'free' | 'northUp' | 'headingUp';
  /** Whether the user's heading is known and the view may turn with it. */
  readonly canTurn: boolean;
  readonly isRotated: boolean;
  /** The bearing of the top of the view. It changes on each frame of a turn. */
  readonly upBearingDeg: Pick<SharedValue<number>, 'get'>;
  readonly resumeFollowing: () => void;
  readonly followHeading: () => void;
  readonly turnNorthUp: () => void;
  /** Each level doubles the scale. */
  readonly changeZoom: (levelCount: number) => void;
}

interface CommandProps {
  readonly commands: CameraCommands;
}

/** Points north on a rotated view. */
function NorthButton({ commands: { upBearingDeg, turnNorthUp } }: CommandProps): ReactElement {
  const { t } = useLocalization();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-upBearingDeg.get()}deg` }],
  }));
  return (
    <ControlSurface>
      <Touchable
        role="button"
        aria-label={t('map.controls.northUp')}
        onPress={turnNorthUp}
        style={styles.northButton}
      >
        <AppText variant="labelLarge" weight={600} allowFontScaling={false}>
          {t('units.cardinals.north')}
        </AppText>
        <Animated.View style={[styles.needle, rotationStyle]}>
          <Icon name="triangle" size={10} color="primary" />
        </Animated.View>
      </Touchable>
    </ControlSurface>
  );
}

/** Recentres the view, and from there toggles heading-up. */
function LocateButton({ commands }: CommandProps): ReactElement {
  const { t } = useLocalization();
  if (commands.mode === 'free' || !commands.canTurn) {
    return (
      <MapButton
        icon="crosshairs-gps"
        label={t('map.controls.recenter')}
        onPress={commands.resumeFollowing}
      />
    );
  }
  return commands.mode === 'headingUp' ? (
    <MapButton
      icon="navigation"
      color="primary"
      label={t('map.controls.stopHeadingUp')}
      onPress={commands.turnNorthUp}
    />
  ) : (
    <MapButton
      icon="crosshairs-gps"
      color="primary"
      label={t('map.controls.headingUp')}
      onPress={commands.followHeading}
    />
  );
}

function ZoomButtons({ commands }: CommandProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  return (
    <ControlSurface style={styles.zoomButtons}>
      <IconButton
        icon="plus"
        label={t('map.controls.zoomIn')}
        onPress={() => commands.changeZoom(1)}
      />
      <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
      <IconButton
        icon="minus"
        label={t('map.controls.zoomOut')}
        onPress={() => commands.changeZoom(-1)}
      />
    </ControlSurface>
  );
}

interface CameraButtonsProps extends CommandProps, PropsWithChildren {
  /** In dp from the bottom of the view. */
  readonly bottom: number;
  /** The room above `bottom`. Buttons that do not fit form another column. */
  readonly height: number;
}

/** The one group of buttons of every map and grid. `children` are further `MapButton`s. */
export function CameraButtons({
  commands,
  bottom,
  height,
  children,
}: CameraButtonsProps): ReactElement {
  // Without room for it, the locate button alone turns the view north-up.
  const hasNorthButton = height >= computeColumnHeight(2 + Children.toArray(children).length);
  return (
    <View style={[styles.group, { bottom, height: Math.max(height, ZOOM_BUTTONS_HEIGHT) }]}>
      {hasNorthButton && commands.isRotated && <NorthButton commands={commands} />}
      <ZoomButtons commands={commands} />
      <LocateButton commands={commands} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The latitude labels and the scale bar are on the left in every language.
  group: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: SCREEN_MARGIN,
    direction: 'ltr',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  northButton: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  needle: { position: 'absolute', inset: 0, paddingTop: 3, alignItems: 'center' },
  zoomButtons: { alignItems: 'center' },
  divider: { width: 24, height: 1 },
});
