import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../ui/components/Action';
import { AppText } from '../../ui/components/AppText';
import { Card } from '../../ui/components/Card';
import { Icon, type IconName } from '../../ui/components/Icon';
import { IconTile } from '../../ui/components/IconTile';
import { InlineButton } from '../../ui/components/InlineButton';
import { ListRow } from '../../ui/components/ListRow';
import { Spinner } from '../../ui/components/progressIndicators';
import { useIsLargeText } from '../../ui/hooks/layoutHooks';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useAppTheme } from '../../ui/theme/AppTheme';

const CONTENT_ICONS = {
  map: 'map-outline',
  satellites: 'space-station',
  orbits: 'satellite-variant',
} satisfies Record<string, IconName>;

const STATE_ICONS = {
  ready: { name: 'check-circle', color: 'primary' },
  warning: { name: 'alert', color: 'warning' },
  missing: { name: 'circle-outline', color: 'onSurfaceVariant' },
  unsupported: { name: 'minus-circle-outline', color: 'onSurfaceVariant' },
} as const;

export interface DownloadStatus {
  readonly state: keyof typeof STATE_ICONS | 'pending';
  readonly text: string;
}

interface DownloadCardProps extends PropsWithChildren {
  readonly content: keyof typeof CONTENT_ICONS;
  readonly status: DownloadStatus;
  readonly action: Action | null;
}

/** One kind of offline data. `children`, such as a failure's banner, follow its status. */
export function DownloadCard({
  content,
  status,
  action,
  children,
}: DownloadCardProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card role="group" aria-label={t(`trip.${content}.title`)} style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={CONTENT_ICONS[content]}
            tone={status.state === 'ready' ? 'primary' : 'neutral'}
          />
        }
        title={t(`trip.${content}.title`)}
        subtitle={t(`trip.${content}.purpose`)}
      />
      <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
        <View style={[styles.status, isLargeText && styles.fullWidth]}>
          {status.state === 'pending' ? (
            <Spinner size={20} />
          ) : (
            <Icon {...STATE_ICONS[status.state]} size={20} />
          )}
          <AppText variant="labelLarge" style={styles.statusText}>
            {status.text}
          </AppText>
        </View>
        <View style={styles.action}>{action && <InlineButton {...action} />}</View>
      </View>
      {children ? <View style={styles.detail}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  footer: {
    marginHorizontal: 16,
    marginTop: 2,
    borderTopWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  status: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  fullWidth: { flexBasis: '100%' },
  statusText: { flexShrink: 1, paddingVertical: 8 },
  // Aligns the button's label with the end of the divider.
  action: { marginEnd: -10 },
  detail: { paddingHorizontal: 16, paddingBottom: 16 },
});
