import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/components/Chip';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import type { OverlayLayer } from './items/OverlayItem';

const PERMANENT_LAYERS: readonly OverlayLayer[] = ['target', 'landmark', 'sky'];

interface LayerChipsProps {
  readonly hiddenLayers: readonly OverlayLayer[];
  readonly onChange: (hiddenLayers: readonly OverlayLayer[]) => void;
}

export function LayerChips({ hiddenLayers, onChange }: LayerChipsProps): ReactElement {
  const { t } = useLocalization();
  const isLinked = useObservable(useRuntime().link.group) !== null;
  const layers = isLinked ? PERMANENT_LAYERS.concat('link') : PERMANENT_LAYERS;
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 4 },
});
