import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useLinkSession } from '../link/useLinkSession';
import type { OverlayLayer } from './items/OverlayItem';

const LAYERS: readonly OverlayLayer[] = ['target', 'link', 'landmark', 'sky'];

interface LayerChipsProps {
  readonly hiddenLayers: readonly OverlayLayer[];
  readonly onChange: (hiddenLayers: readonly OverlayLayer[]) => void;
}

export function LayerChips({ hiddenLayers, onChange }: LayerChipsProps): ReactElement {
  const { t } = useLocalization();
  const isLinked = useObservable(useLinkSession().group) !== null;
  const layers = LAYERS.filter((layer) => isLinked || layer !== 'link');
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
