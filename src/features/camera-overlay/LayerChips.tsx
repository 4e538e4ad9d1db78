import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import type { OverlayLayer } from './items/overlayItems';

const LAYERS: readonly OverlayLayer[] = [
  'peak',
  'sun',
  'moon',
  'target',
  'link',
  'landmark',
  'sky',
];

interface LayerChipsProps {
  readonly hiddenLayers: readonly OverlayLayer[];
  readonly onChange: (hiddenLayers: readonly OverlayLayer[]) => void;
}

export function LayerChips({ hiddenLayers, onChange }: LayerChipsProps): ReactElement {
  const { t } = useLocalization();
  const destinations = useLiveValue(useRuntime().destinations);
  const hasLinkLayer = destinations.some(({ kind }) => kind === 'peer' || kind === 'meeting-point');
  const layers = LAYERS.filter((layer) => hasLinkLayer || layer !== 'link');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {layers.map((layer) => {
        const isShown = !hiddenLayers.includes(layer);
        const otherLayers = hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
        return (
          <Chip
            key={layer}
            label={t(`cameraOverlay.layers.${layer}`)}
            tone="neutral"
            isSelected={isShown}
            onPress={() => onChange(isShown ? [...otherLayers, layer] : otherLayers)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN, marginTop: 8 },
  row: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
