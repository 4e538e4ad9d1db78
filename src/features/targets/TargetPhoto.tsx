import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { NightFilter } from '../../ui/camera/NightFilter';
import { Banner } from '../../ui/components/Banner';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { Touchable } from '../../ui/components/Touchable';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { Overlay } from '../../ui/overlays/Overlay';
import { useAppTheme } from '../../ui/theme/AppTheme';

interface TargetPhotoProps {
  /** A `FileStorage` path. */
  readonly path: string;
  readonly height: number;
}

/** A cropped photo. A tap shows the whole of it. */
export function TargetPhoto({ path, height }: TargetPhotoProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const source = { uri: useRuntime().services.fileStorage.getUri(path) };
  const [isExpanded, setIsExpanded] = useState(false);
  const [failedPath, setFailedPath] = useState<string | null>(null);

  // Android before version 10 cannot decode HEIC.
  if (failedPath === path) {
    return <Banner icon="image-outline" title={t('targets.photo.noPreview')} />;
  }
  return (
    <Card style={styles.frame}>
      <Touchable aria-label={t('targets.photo.expand')} onPress={() => setIsExpanded(true)}>
        <Image
          source={source}
          resizeMethod="resize"
          style={{ height }}
          onError={() => setFailedPath(path)}
        />
      </Touchable>
      <NightFilter />
      {isExpanded && (
        <Overlay
          backdropColor="background"
          label={t('targets.tabs.photo')}
          onDismiss={() => setIsExpanded(false)}
        >
          <View style={[styles.fill, styles.frame, { backgroundColor: colors.background }]}>
            <Image source={source} resizeMode="contain" resizeMethod="resize" style={styles.fill} />
            <NightFilter />
          </View>
          <View style={styles.closeButton}>
            <IconButton
              variant="tonal"
              icon="close"
              label={t('common.actions.close')}
              onPress={() => setIsExpanded(false)}
            />
          </View>
        </Overlay>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { isolation: 'isolate' },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', top: 4, start: 8 },
});
