import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ScreenRectangle, ScreenSize } from '../../../core/projection/screenGeometry';
import type { SkyFrameInputs, SkySelection } from '../../../core/projection/sky/SkyFrame';
import {
  computeAirlessDirection,
  createSatelliteSymbols,
  createSkyScene,
  selectMappedSatellites,
} from '../../../core/projection/sky/SkyScene';
import { SymbolProjector } from '../../../core/projection/sky/SymbolProjector';
import { createObservable, type Observable } from '../../../core/state/Observable';
import { MS_PER_SECOND } from '../../../core/units/time';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';
import { useDeclinationDeg } from '../../../ui/orientation/useDeclinationDeg';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Observer } from '../../observer/model/Observer';
import { useSceneColor } from '../glyphs/glyphColors';
import { useSatellites } from '../useSatelliteCatalog';
import { Backdrop } from './drawing/Backdrop';
import { selectSkyPalette } from './drawing/skyPalette';
import { type RenderedSky, SkyRenderer } from './drawing/SkyRenderer';
import { useLabelFonts } from './drawing/useLabelFonts';
import type { SkyView } from './SkyView';
import { useMapTimeMs } from './time/mapTimeHooks';
import { useSkyline } from './useSkyline';
import { SCENE_INTERVAL_MS, type TrackedObject } from './useTrackedObject';

export interface SkyContent {
  readonly observer: Observer;
  /** Null for the present. */
  readonly chosenTimeMs: number | null;
  readonly view: SkyView;
  readonly trackedObject: TrackedObject | null;
  readonly size: ScreenSize;
  readonly labelBounds: ScreenRectangle;
}

export function useSkyRenderer(): SkyRenderer | null {
  const fonts = useLabelFonts();
  const { fontScale } = useWindowDimensions();
  const localization = useLocalization();
  const theme = useAppTheme();
  const mapColor = useSceneColor();
  // Created while the fonts load, so that it does not lengthen the task of the first frame.
  const backdrop = useMemo(() => new Backdrop(selectSkyPalette(theme.isNight)), [theme.isNight]);
  return useMemo(
    () => fonts && new SkyRenderer({ fonts, fontScale, localization, theme }, mapColor, backdrop),
    [fonts, fontScale, localization, theme, mapColor, backdrop],
  );
}

/** As in the sky's lists, magnetic north applies only at the current position. */
function useNorthBearingDeg(observer: Observer): number {
  const { northRef } = useSettings();
  const declinationDeg = useDeclinationDeg(observer);
  return northRef === 'magnetic' && observer.source === 'current' ? declinationDeg : 0;
}

function createSelection(trackedObject: TrackedObject | null): SkySelection | null {
  if (!trackedObject?.position) {
    return null;
  }
  const { object, state, position } = trackedObject;
  return { object, state, direction: computeAirlessDirection(position) };
}

/** Records a frame whenever the view or its content changes, without a React render. */
export function useRenderedSky({
  observer,
  chosenTimeMs,
  view,
  trackedObject,
  size,
  labelBounds,
}: SkyContent): Observable<RenderedSky | null> {
  const { services, store } = useRuntime();
  const renderer = useSkyRenderer();
  const hiddenLayers = useObservable(store.hiddenSkyLayers);
  const unixTimeMs = useMapTimeMs(chosenTimeMs, SCENE_INTERVAL_MS);
  const scene = useMemo(() => createSkyScene(observer, unixTimeMs), [observer, unixTimeMs]);
  const northBearingDeg = useNorthBearingDeg(observer);
  const skylineDeg = useSkyline(observer);
  const satellites = useSatellites();
  const selectedId = trackedObject?.object.id ?? null;
  const mappedSatellites = useMemo(
    () => selectMappedSatellites(satellites ?? [], hiddenLayers, selectedId),
    [satellites, hiddenLayers, selectedId],
  );
  const satelliteSymbolsRef = useRef<SkyFrameInputs['satellites']>([]);
  const [renderedSky] = useState(() => createObservable<RenderedSky | null>(null));

  function renderFrame(): void {
    const rotation = view.rotation.getValue();
    if (renderer === null || rotation === null) {
      return;
    }
    const inputs: SkyFrameInputs = {
      scene,
      satellites: satelliteSymbolsRef.current,
      selection: createSelection(trackedObject),
      hiddenLayers,
      northBearingDeg,
      skylineDeg,
      rotation,
      fieldOfViewDeg: view.fieldOfViewDeg.getValue(),
      size,
    };
    renderedSky.setValue(renderer.renderFrame(inputs, labelBounds));
  }

  function propagateSatellites(): void {
    // In whole seconds, as for `trackedObject`, so that its mark stays on its symbol.
    const nowMs = Math.floor(services.clock.getUnixTimeMs() / MS_PER_SECOND) * MS_PER_SECOND;
    satelliteSymbolsRef.current = createSatelliteSymbols(
      mappedSatellites,
      observer,
      chosenTimeMs ?? nowMs,
      selectedId,
    );
  }

  function hasSatelliteInView({ frame }: RenderedSky): boolean {
    const projector = new SymbolProjector(frame.projection, size, null);
    return (
      frame.satellites.length > 0 ||
      projector.projectSymbols(satelliteSymbolsRef.current).length > 0
    );
  }

  useLiveListener(view.rotation, renderFrame);
  useLiveListener(view.fieldOfViewDeg, renderFrame);
  useTickListener(() => {
    if (chosenTimeMs !== null) {
      return;
    }
    const latestSky = renderedSky.getValue();
    propagateSatellites();
    if (latestSky !== null && hasSatelliteInView(latestSky)) {
      renderFrame();
    }
  });
  const handleContentChange = useEffectEvent(() => {
    propagateSatellites();
    renderFrame();
  });
  useEffect(
    () => handleContentChange(),
    [
      renderer,
      scene,
      mappedSatellites,
      trackedObject,
      hiddenLayers,
      northBearingDeg,
      skylineDeg,
      size,
      labelBounds,
    ],
  );
  return renderedSky;
}
