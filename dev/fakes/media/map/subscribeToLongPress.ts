import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { LatLon } from '../../../../src/core/geodesy/LatLon';
import { convertFromLngLat } from '../../../../src/core/map/viewport';

const LONG_PRESS_DURATION_MS = 500;

/** MapLibre GL JS has no such gesture. The subscription ends when `map` is removed. */
export function subscribeToLongPress(map: MapLibreMap, listener: (position: LatLon) => void): void {
  let timer: number | undefined;

  function cancelTimer(): void {
    window.clearTimeout(timer);
  }

  function startTimer({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    timer = window.setTimeout(
      () => listener(convertFromLngLat(lngLat.toArray())),
      LONG_PRESS_DURATION_MS,
    );
  }

  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  for (const type of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
    'remove',
  ] as const) {
    map.on(type, cancelTimer);
  }
}
