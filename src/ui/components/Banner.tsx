import { createContext, type ReactElement, useContext, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsCompactLayout, useIsLargeText } from '../hooks/layoutHooks';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLocalization } from '../hooks/useLocalization';
import { Dialog } from '../overlays/Dialog';
import { dismissAndRun } from '../overlays/overlayState';
import { useAppTheme } from '../theme/AppTheme';
import { type ColorToken, type Tone, TONE_COLORS } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Action } from './Action';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { getSurfaceStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { InlineButton } from './InlineButton';
import { FadeInView } from './motion';
import { Spinner } from './progressIndicators';
import { TechnicalDetails } from './TechnicalDetails';
import { Touchable } from './Touchable';

/** While it is true, a collapsible banner is collapsed on a screen of any size. */
export const CollapsedBannerContext = createContext(false);

export interface BannerProps {
  /** `pending` shows a spinner. */
  readonly icon: IconName | 'pending';
  readonly title: string;
  readonly message?: string;
  /** A technical cause, such as an exception's message. It is shown behind "Details". */
  readonly details?: string;
  readonly tone?: Tone;
  readonly action?: Action;
  /**
   * For a banner beside an instrument. On a short screen or at a large text size it shows only its
   * title, and a tap opens the message and the action in a dialog.
   */
  readonly isCollapsible?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

function BannerIcon({ icon, tone = 'neutral' }: Pick<BannerProps, 'icon' | 'tone'>): ReactElement {
  return icon === 'pending' ? (
    <Spinner color={getAccentColor(tone)} />
  ) : (
    <Icon name={icon} color={getIconColor(tone)} />
  );
}

function getAccentColor(tone: Tone): ColorToken {
  return tone === 'neutral' ? 'primary' : TONE_COLORS[tone].content;
}

function getIconColor(tone: Tone): ColorToken {
  return tone === 'neutral' ? 'onSurfaceVariant' : TONE_COLORS[tone].content;
}

function BannerDialog({
  icon,
  title,
  message,
  details,
  tone = 'neutral',
  action,
  onDismiss,
}: BannerProps & { readonly onDismiss: () => void }): ReactElement {
  const { t } = useLocalization();
  return (
    <Dialog
      title={title}
      icon={icon === 'pending' ? undefined : icon}
      iconColor={getIconColor(tone)}
      onDismiss={onDismiss}
    >
      {message !== undefined && (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      )}
      {details !== undefined && <TechnicalDetails text={details} />}
      <ButtonRow>
        <Button variant="tonal" label={t('common.actions.close')} onPress={onDismiss} />
        {action && (
          <Button label={action.label} onPress={() => dismissAndRun(onDismiss, action.onPress)} />
        )}
      </ButtonRow>
    </Dialog>
  );
}

function CollapsedBanner(props: BannerProps): ReactElement {
  const { icon, title, tone = 'neutral', style } = props;
  const theme = useAppTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <FadeInView
      style={[styles.collapsedBanner, getSurfaceStyle(theme, TONE_COLORS[tone].container), style]}
    >
      <Touchable onPress={() => setIsDialogOpen(true)} style={styles.collapsedRow}>
        <BannerIcon icon={icon} tone={tone} />
        <AppText variant="labelLarge" weight={600} style={styles.collapsedTitle}>
          {title}
        </AppText>
        <Icon name="chevron-right" size={20} color={getIconColor(tone)} />
      </Touchable>
      {isDialogOpen && <BannerDialog {...props} onDismiss={() => setIsDialogOpen(false)} />}
    </FadeInView>
  );
}

function FullBanner({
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
  const { container } = TONE_COLORS[tone];
  const button = action && <InlineButton {...action} color={getAccentColor(tone)} />;
  return (
    <FadeInView style={[styles.banner, getSurfaceStyle(theme, container), style]}>
      <View style={isLargeText && styles.firstLineIcon}>
        <BannerIcon icon={icon} tone={tone} />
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

/** Reports a state while the rest of the screen keeps working. */
export function Banner(props: BannerProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isSpaceShort = useContext(CollapsedBannerContext) || isCompact;
  return props.isCollapsible && isSpaceShort ? (
    <CollapsedBanner {...props} />
  ) : (
    <FullBanner {...props} />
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
  collapsedBanner: { borderRadius: RADII.banner, overflow: 'hidden' },
  collapsedRow: {
    flexGrow: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingStart: 12,
    paddingEnd: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  collapsedTitle: { flex: 1, paddingVertical: 4 },
  firstLineIcon: { alignSelf: 'flex-start', marginTop: 16 },
  texts: { flex: 1, paddingVertical: 10, paddingStart: 12, paddingEnd: 6 },
  stackedAction: { alignItems: 'flex-end' },
});
