import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect } from 'react';

import type { MapOverlay } from '../../../../src/core/map/overlays';
import { MAXIMUM_ZOOM } from '../../../../src/core/map/viewport';

/** Mount it only while the style of `map` is loaded. */
export function BrowserOverlay({
  map,
  id,
  data,
  layers,
  beforeId,
}: MapOverlay & { readonly map: MapLibreMap }): null {
  // Compared by value, so that new `data` does not replace the layers.
  const layersJson = JSON.stringify(layers);

  useEffect(() => {
    const addedLayers = JSON.parse(layersJson);
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      maxzoom: MAXIMUM_ZOOM,
    });
    for (const layer of addedLayers) {
      map.addLayer(layer, beforeId);
    }
    return () => {
      // Removing the map or replacing its style has already deleted the source.
      if (map.getSource(id) !== undefined) {
        for (const layer of addedLayers) {
          map.removeLayer(layer.id);
        }
        map.removeSource(id);
      }
    };
  }, [map, id, layersJson, beforeId]);

  useEffect(
    () => void map.getSource<GeoJSONSource>(id)?.setData(data),
    [map, id, data, layersJson, beforeId],
  );
  return null;
}
