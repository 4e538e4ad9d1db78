import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

import { convertToLngLat } from '../../../../src/core/map/viewport';
import type { MapMarker } from '../../../../src/services/media/MapRenderer';

function createMarker(zIndex: number): Marker {
  const element = document.createElement('div');
  element.style.zIndex = String(zIndex);
  return new Marker({ element, subpixelPositioning: true }).setLngLat([0, 0]);
}

export function BrowserMarker({
  map,
  position,
  label,
  content,
  zIndex = 0,
  onPress,
}: MapMarker & { readonly map: MapLibreMap }): ReactElement {
  const [marker] = useState(() => createMarker(zIndex));
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat(convertToLngLat(position)), [marker, position]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {content}
      </View>
    ),
    marker.getElement(),
  );
}
