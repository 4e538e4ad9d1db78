import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SKY_LAYERS, type SkyLayer } from '../../../core/projection/sky/SkyScene';
import type { IconName } from '../../../ui/components/Icon';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { BottomSheet } from '../../../ui/overlays/BottomSheet';

const LAYER_ICONS: Record<SkyLayer, IconName> = {
  constellations: 'vector-polyline',
  names: 'label-outline',
  milkyWay: 'blur',
  deepSky: 'creation-outline',
  satellites: 'satellite-variant',
  ground: 'image-filter-hdr',
};

export function LayerSheet({ onDismiss }: { readonly onDismiss: () => void }): ReactElement {
  const { hiddenSkyLayers } = useRuntime().store;
  const { t } = useLocalization();
  const hiddenLayers = useObservable(hiddenSkyLayers);

  function setLayerVisibility(layer: SkyLayer, isShown: boolean): void {
    const otherLayers = hiddenLayers.filter((hiddenLayer) => hiddenLayer !== layer);
    hiddenSkyLayers.setValue(isShown ? otherLayers : [...otherLayers, layer]);
  }

  return (
    <BottomSheet title={t('skyMap.layers.title')} onDismiss={onDismiss}>
      <View>
        {SKY_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            icon={LAYER_ICONS[layer]}
            title={t(`skyMap.layers.${layer}`)}
            isOn={!hiddenLayers.includes(layer)}
            onChange={(isOn) => setLayerVisibility(layer, isOn)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
