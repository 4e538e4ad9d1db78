import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '../../../core/coordinates/formatCoordinates';
import { type Target, updateTarget } from '../../../store/targets';
import { AppText } from '../../../ui/components/AppText';
import { Chip } from '../../../ui/components/Chip';
import { CoordinateText } from '../../../ui/components/CoordinateText';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { ListGroup } from '../../../ui/components/ListGroup';
import { ListRow } from '../../../ui/components/ListRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { useWatchToggle } from '../useWatchToggle';

export function TargetProperties({ target }: { readonly target: Target }): ReactElement {
  const { feedback, services, store } = useRuntime();
  const { t } = useLocalization();
  const { coordinateFormat } = useSettings();
  const toggleWatch = useWatchToggle();

  function copyCoordinates(): void {
    services.clipboard.writeText(formatCoordinates(target, coordinateFormat));
    feedback.showToast({ message: t('common.copied') });
  }

  return (
    <ListGroup>
      <ListRow
        icon="crosshairs-gps"
        title={<CoordinateText position={target} variant="titleMedium" />}
        subtitle={
          <CoordinateText
            position={target}
            format={coordinateFormat === 'decimal' ? 'dms' : 'decimal'}
            variant="bodyMedium"
            color="onSurfaceVariant"
          />
        }
        trailing={
          <View style={styles.copyButton}>
            <IconButton
              icon="content-copy"
              color="onSurfaceVariant"
              label={t('targets.detail.copyCoordinates')}
              onPress={copyCoordinates}
            />
          </View>
        }
      />
      {target.note !== '' && (
        <ListRow
          icon="note-text-outline"
          title={target.note}
          subtitle={t('targets.detail.yourNote')}
        />
      )}
      <View style={styles.visibility}>
        <View style={styles.visibilityTitle}>
          <Icon name="eye-outline" color="onSurfaceVariant" />
          <AppText variant="titleMedium">{t('targets.detail.showOn')}</AppText>
        </View>
        <View style={styles.chips}>
          <Chip
            label={t('common.tabs.compass')}
            tone="neutral"
            isSelected={target.showOnCompass}
            onPress={() => updateTarget(store, target.id, { showOnCompass: !target.showOnCompass })}
          />
          <Chip
            label={t('watch.title')}
            tone="neutral"
            isSelected={target.showOnWatch}
            onPress={() => toggleWatch(target)}
          />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginHorizontal: -12 },
  // The chips move below the title when both do not fit on one line.
  visibility: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 12,
  },
  visibilityTitle: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
});
