import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLoadingDelayElapsed } from '../hooks/useHasLoadingDelayElapsed';
import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import { RADII } from '../theme/metrics';
import { ListGroup } from './ListGroup';

export function SkeletonList({ rowCount }: { readonly rowCount: number }): ReactElement | null {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const isVisible = useHasLoadingDelayElapsed();

  if (!isVisible) {
    return null;
  }
  const shapeStyle = { backgroundColor: colors.surfaceVariant, borderRadius: RADII.full };
  return (
    <ListGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.badge, shapeStyle]} />
          <View style={styles.texts}>
            <View style={[styles.title, shapeStyle]} />
            <View style={[styles.subtitle, shapeStyle]} />
          </View>
          <View style={[styles.value, shapeStyle]} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 62, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 14 },
  badge: { width: 36, height: 36 },
  texts: { flex: 1, gap: 10 },
  title: { width: '45%', height: 14 },
  subtitle: { width: '72%', height: 10 },
  value: { width: 52, height: 14 },
});
