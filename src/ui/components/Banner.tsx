import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppTheme } from '../theme/AppTheme';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import type { Action } from './Action';
import { AppText } from './AppText';
import { getSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { InlineButton } from './InlineButton';
import { FadeInView } from './motion';
import { Spinner } from './progressIndicators';
import { TechnicalDetails } from './TechnicalDetails';

export interface BannerProps {
  /** `pending` shows a spinner. */
  readonly icon: IconName | 'pending';
  readonly title: string;
  readonly message?: string;
  /** A technical cause, such as an exception's message. It is shown behind "Details". */
  readonly details?: string;
  readonly tone?: Tone;
  readonly action?: Action;
  readonly style?: StyleProp<ViewStyle>;
}

/** Reports a state while the rest of the screen keeps working. */
export function Banner({
  icon,
  title,
  message,
  details,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactElement {
  const theme = useAppTheme();
  const isLargeText = useIsLargeText();
  const { content, container } = TONE_COLORS[tone];
  const isNeutral = tone === 'neutral';
  const button = action && <InlineButton {...action} color={isNeutral ? 'primary' : content} />;
  return (
    <FadeInView style={[styles.banner, getSurfaceStyle(theme, container), style]}>
      <View style={isLargeText && styles.firstLineIcon}>
        {icon === 'pending' ? (
          <Spinner />
        ) : (
          <Icon name={icon} color={isNeutral ? 'onSurfaceVariant' : content} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="labelLarge" weight={600}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {message}
          </AppText>
        )}
        {details !== undefined && <TechnicalDetails text={details} align="start" />}
        {isLargeText && <View style={styles.stackedAction}>{button}</View>}
      </View>
      {!isLargeText && button}
    </FadeInView>
  );
}

/** A banner whose title a screen reader speaks when it appears or changes. */
export function AnnouncedBanner(props: BannerProps): ReactElement {
  useAnnouncement(props.title);
  return (
    <View role="alert">
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    borderRadius: RADII.banner,
    paddingStart: 16,
    paddingEnd: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  firstLineIcon: { alignSelf: 'flex-start', marginTop: 16 },
  texts: { flex: 1, paddingVertical: 10, paddingStart: 12, paddingEnd: 6 },
  stackedAction: { alignItems: 'flex-end' },
});
