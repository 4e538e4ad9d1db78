import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useIsCompactLayout } from '../hooks/layoutHooks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  createCenteredViewBox,
  createTickPath,
  listTickAngles,
} from '../instruments/polarGeometry';
import { ScrollingFooter } from '../layout/Screen';
import { useAppTheme } from '../theme/AppTheme';
import { type Tone, TONE_COLORS } from '../theme/colors';
import type { Action } from './Action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TechnicalDetails } from './TechnicalDetails';

const RING_SIZE = 168;
/** Keeps the actions in view on a short screen and at a large text size. */
const COMPACT_RING_SIZE = 96;
const DISC_RADIUS = 56;
const MINOR_TICK_PATH = createTickPath(listTickAngles(5, 30), RING_SIZE / 2, 5);
const MAJOR_TICK_PATH = createTickPath(listTickAngles(30), RING_SIZE / 2, 10);

interface StateEmblemProps extends PropsWithChildren {
  readonly tone: Tone;
  readonly size?: number;
}

/** The tick ring and disc of a full-screen state, around an icon or a drawing. */
export function StateEmblem({ tone, size = RING_SIZE, children }: StateEmblemProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg viewBox={createCenteredViewBox(RING_SIZE)} style={StyleSheet.absoluteFill}>
        <Path d={MINOR_TICK_PATH} stroke={colors.outline} strokeOpacity={0.6} />
        <Path d={MAJOR_TICK_PATH} stroke={colors.outline} strokeWidth={1.5} />
        <Circle r={DISC_RADIUS} fill={colors[TONE_COLORS[tone].container]} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

interface StateContentProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
  /** A technical cause, such as an exception's message. It is shown behind "Details". */
  readonly details?: string;
  readonly primaryAction?: Action;
  readonly secondaryAction?: Action;
}

export interface StateViewProps extends StateContentProps {
  readonly icon: IconName;
  readonly tone: Tone;
}

interface IllustratedStateViewProps extends StateContentProps {
  /** An `Illustration`, for the first use of a feature. */
  readonly illustration: ReactNode;
}

export function IconEmblem({ icon, tone }: Pick<StateViewProps, 'icon' | 'tone'>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <StateEmblem tone={tone} size={isCompact ? COMPACT_RING_SIZE : RING_SIZE}>
      <Icon name={icon} size={isCompact ? 32 : 44} color={TONE_COLORS[tone].content} />
    </StateEmblem>
  );
}

/**
 * The full-screen pattern for empty, error, denied, unsupported and offline states. `children`
 * follow the message. The primary action is always at the bottom, where a screen's footer is.
 */
export function StateView(props: StateViewProps | IllustratedStateViewProps): ReactElement {
  const { title, message, details, primaryAction, secondaryAction, children } = props;
  const isCompact = useIsCompactLayout();
  const Footer = primaryAction ? ScrollingFooter : View;
  return (
    <View style={styles.container}>
      <View style={[styles.body, isCompact ? styles.compactPadding : styles.regularPadding]}>
        {'illustration' in props ? (
          props.illustration
        ) : (
          <IconEmblem icon={props.icon} tone={props.tone} />
        )}
        <AppText
          role="heading"
          variant="titleLarge"
          align="center"
          style={isCompact ? styles.compactTitle : styles.title}
        >
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center" style={!isCompact && styles.message}>
          {message}
        </AppText>
        {children}
        {details !== undefined && <TechnicalDetails text={details} />}
      </View>
      <Footer style={styles.footer}>
        <View style={styles.actions}>
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
          {primaryAction && <Button {...primaryAction} />}
        </View>
      </Footer>
    </View>
  );
}

/** For a state that replaces a screen's content, which a screen reader would not report. */
export function AnnouncedStateView(
  props: StateViewProps | IllustratedStateViewProps,
): ReactElement {
  useAnnouncement(props.title);
  return <StateView {...props} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  footer: { paddingTop: 16 },
  actions: { gap: 8 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  regularPadding: { paddingHorizontal: 16, paddingTop: 24, paddingBottom: 8 },
  compactPadding: { paddingTop: 12 },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: 20 },
  compactTitle: { marginTop: 4 },
  message: { maxWidth: 300 },
});
