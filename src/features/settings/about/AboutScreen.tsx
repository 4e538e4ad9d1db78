import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Icon } from '../../../ui/components/Icon';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { SectionHeader } from '../../../ui/components/SectionHeader';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { AppBar } from '../../../ui/layout/AppBar';
import { Screen, ScreenContent } from '../../../ui/layout/Screen';
import { useAppNavigation } from '../../../ui/navigation/routes';
import { AppMark } from './AppMark';
import { DATA_CREDITS, type DataSource, LICENSE_URLS, PUBLIC_DOMAIN } from './dataCredits';

export function AboutScreen(): ReactElement {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const showFailure = useFailureToast();

  function formatSource({ name, license }: DataSource): string {
    const nameText = formatter.isolateText(name);
    const licenseText = license === PUBLIC_DOMAIN ? t('settings.about.publicDomain') : license;
    return licenseText === undefined ? nameText : `${nameText} · ${licenseText}`;
  }

  return (
    <Screen>
      <AppBar title={t('settings.about.title')} />
      <ScreenContent>
        <View style={styles.identity}>
          <AppMark />
          <AppText variant="titleLarge" align="center" style={styles.name}>
            {displayName}
          </AppText>
          <AppText selectable variant="bodyMedium" color="onSurfaceVariant">
            {t('settings.about.version', { version })}
          </AppText>
        </View>
        <Banner
          tone="primary"
          icon="shield-check-outline"
          title={t('settings.about.privacyTitle')}
          message={t('settings.about.privacyMessage')}
        />
        <ListGroup style={styles.documents}>
          <ListRow
            hasChevron
            icon="shield-lock-outline"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            hasChevron
            icon="scale-balance"
            title={t('settings.about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <SectionHeader title={t('settings.about.credits')} />
        <ListGroup>
          {DATA_CREDITS.map(({ subject, sources }) => (
            <ListRow
              key={subject}
              accessible
              title={t(`settings.about.subjects.${subject}`)}
              subtitle={sources.map(formatSource).join('\n')}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('settings.about.licenseTerms')} />
        <ListGroup>
          {Object.entries(LICENSE_URLS).map(([license, url]) => (
            <ListRow
              key={license}
              role="link"
              title={license}
              trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
              onPress={() => void Linking.openURL(url).catch(showFailure)}
            />
          ))}
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 8, paddingBottom: 24 },
  name: { marginTop: 16 },
  documents: { marginTop: 12 },
});
