import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import type { IconName } from '../../../ui/components/Icon';
import { IconTile } from '../../../ui/components/IconTile';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';

/** Their texts summarize docs/privacy.md. */
const TOPICS = [
  { name: 'storage', icon: 'cellphone-lock' },
  { name: 'internet', icon: 'web' },
  { name: 'nearby', icon: 'account-multiple-outline' },
  { name: 'control', icon: 'trash-can-outline' },
] as const;

interface TopicCardProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

function TopicCard({ icon, title, message, children }: TopicCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone="primary" />
        <AppText role="heading" variant="titleMedium" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
    </Card>
  );
}

export function PrivacyScreen(): ReactElement {
  const { augmentedReality } = useRuntime().services;
  const { t } = useLocalization();
  const showFailure = useFailureToast();
  return (
    <Screen>
      <AppBar title={t('settings.privacy.title')} />
      <ScreenContent style={styles.content}>
        <AppText style={styles.intro}>{t('settings.privacy.intro')}</AppText>
        {TOPICS.map(({ name, icon }) => (
          <TopicCard
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            message={t(`settings.privacy.${name}.message`)}
          />
        ))}
        {augmentedReality.requiresPrivacyNotice && (
          <TopicCard
            icon="camera-outline"
            title={t('settings.privacy.ar.title')}
            message={t('settings.privacy.ar.message')}
          >
            <Button
              variant="tonal"
              icon="open-in-new"
              label={t('measure.setup.notice.policy')}
              onPress={() => void augmentedReality.openPrivacyPolicy().catch(showFailure)}
            />
          </TopicCard>
        )}
        <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
          {t('settings.privacy.contact')}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8 },
  intro: { marginHorizontal: 4, marginBottom: 4 },
  card: { padding: 16, gap: 12 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  title: { flex: 1 },
});
