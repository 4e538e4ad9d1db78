import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ElementSummary } from '../../../core/astronomy/satellites/elementAge';
import { AppText } from '../../../ui/components/AppText';
import { Banner } from '../../../ui/components/Banner';
import { Button, ButtonRow } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Card';
import { IconTile } from '../../../ui/components/IconTile';
import { ListRow } from '../../../ui/components/ListRow';
import { useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { skyStyles } from '../skyStyles';
import { describeElementAge } from './describeElementAge';
import { useElementActions } from './useElementActions';

interface ElementStatusCardProps {
  readonly summary: ElementSummary;
  readonly nowMs: number;
}

/** The age of the elements, and the two ways to renew them. */
export function ElementStatusCard({ summary, nowMs }: ElementStatusCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const isOffline = useLiveValue(useRuntime().network)?.isOnline === false;
  const { banner, isBusy, downloadUpdate, importFile } = useElementActions();
  const { epochTimeMs, freshness, usableCount, expiredCount } = summary;
  const isFresh = freshness === 'fresh';
  const sentences = [
    t(`sky.satellites.${freshness}.message`),
    usableCount > 0 &&
      expiredCount > 0 &&
      t('sky.satellites.omitted', { value: formatter.formatNumber(expiredCount) }),
    t('sky.satellites.privacy'),
  ];
  return (
    <>
      <Card style={styles.card}>
        <ListRow
          leading={
            <IconTile
              icon={isFresh ? 'check' : 'alert-outline'}
              tone={isFresh ? 'primary' : 'warning'}
            />
          }
          title={t(`sky.satellites.${freshness}.title`)}
          subtitle={describeElementAge(epochTimeMs, nowMs, localization)}
        />
        <View style={styles.body}>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {sentences.filter(Boolean).join(' ')}
          </AppText>
          <ButtonRow>
            <Button
              variant="tonal"
              icon="file-import-outline"
              label={t('sky.satellites.import')}
              isDisabled={isBusy}
              onPress={importFile}
            />
            <Button
              variant={isFresh ? 'tonal' : 'filled'}
              icon="refresh"
              label={t('sky.satellites.update')}
              isDisabled={isBusy || isOffline}
              onPress={downloadUpdate}
            />
          </ButtonRow>
        </View>
      </Card>
      {banner && <Banner {...banner} style={skyStyles.block} />}
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          title={t('sky.satellites.offline.title')}
          message={t('sky.satellites.offline.message')}
          style={skyStyles.block}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 4, paddingTop: 4 },
  body: { paddingHorizontal: 16, paddingBottom: 16, gap: 16 },
});
