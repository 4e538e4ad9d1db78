import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import type { IconName } from '../../../ui/components/Icon';
import { IconTile } from '../../../ui/components/IconTile';
import { Touchable } from '../../../ui/components/Touchable';
import { useIsLargeText } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SOURCE_TABS } from './useSourceInputs';

interface SourceOption {
  readonly value: (typeof SOURCE_TABS)[number];
  readonly label: string;
  readonly icon: IconName;
}

const TAB_ICONS: Record<SourceOption['value'], IconName> = {
  map: 'map-outline',
  coords: 'crosshairs-gps',
  photo: 'image-outline',
  qr: 'qrcode',
  note: 'note-text-outline',
  library: 'book-open-outline',
  projection: 'angle-acute',
};

export function useSourceOptions(): SourceOption[] {
  const { t } = useLocalization();
  return SOURCE_TABS.map((value) => ({
    value,
    label: t(`targets.tabs.${value}`),
    icon: TAB_ICONS[value],
  }));
}

interface SourceGridProps {
  readonly onSelect: (tab: SourceOption['value']) => void;
}

export function SourceGrid({ onSelect }: SourceGridProps): ReactElement {
  const { t } = useLocalization();
  const options = useSourceOptions();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {options.map(({ value, label, icon }) => (
        <Card key={value} style={[styles.card, isLargeText && styles.fullWidthCard]}>
          <Touchable
            aria-label={label}
            accessibilityHint={t(`targets.search.sources.${value}`)}
            onPress={() => onSelect(value)}
            style={styles.tile}
          >
            <IconTile icon={icon} tone="primary" />
            <View>
              <AppText variant="titleMedium">{label}</AppText>
              <AppText variant="bodyMedium" color="onSurfaceVariant">
                {t(`targets.search.sources.${value}`)}
              </AppText>
            </View>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCard: { flexBasis: '100%' },
  tile: { flexGrow: 1, gap: 12, padding: 16 },
});
