import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import { convertFromLngLat } from '../../../../src/core/map/viewport';
import type { MapViewProps } from '../../../../src/services/media/MapRenderer';

const LONG_PRESS_DURATION_MS = 500;

/** MapLibre GL JS has no long press. The subscriptions end when `map` is removed. */
export function subscribeToPresses(
  map: MapLibreMap,
  getListeners: () => Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): void {
  let timer: number | undefined;
  let wasLongPress = false;

  function cancelTimer(): void {
    window.clearTimeout(timer);
  }

  function startTimer({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    cancelTimer();
    wasLongPress = false;
    timer = window.setTimeout(() => {
      wasLongPress = true;
      getListeners().onLongPress(convertFromLngLat(lngLat.toArray()));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('click', ({ lngLat, point, originalEvent: { target } }) => {
    const isOnButton = target instanceof Element && target.closest('[role=button]') !== null;
    if (!wasLongPress && !isOnButton) {
      getListeners().onPress(convertFromLngLat(lngLat.toArray()), [point.x, point.y]);
    }
  });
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
