import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { MS_PER_MINUTE } from '../../../core/units/time';
import { observePointingCompass } from '../../../runtime/orientation/observeCompassAtPlace';
import type { HeadingProblem } from '../../../runtime/orientation/observeCompassState';
import type { Observer } from '../../../runtime/sky/Observer';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useScreenWakeLock } from '../../../ui/hooks/useScreenWakeLock';
import { useUnixTimeMs } from '../../../ui/hooks/useUnixTimeMs';
import type { StackRoutes } from '../../../ui/navigation/routes';
import { SceneLayout } from '../../../ui/orientation/SceneLayout';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { LayerSheet } from './LayerSheet';
import { ObjectPanel } from './panel/ObjectPanel';
import { SearchSheet } from './SearchSheet';
import { SkyCanvas } from './SkyCanvas';
import { SkyMapBanners } from './SkyMapBanners';
import { SkyMapHeader } from './SkyMapHeader';
import type { SkyView } from './SkyView';
import { useObjectChoice } from './useObjectChoice';
import { useSkyView } from './useSkyView';
import { useTrackedObject } from './useTrackedObject';
import { ViewControls } from './ViewControls';

/** Null in manual mode, which does not use the compass. */
function useHeadingProblem(view: SkyView): HeadingProblem | null {
  const runtime = useRuntime();
  const compass = useMemo(() => observePointingCompass(runtime, null), [runtime]);
  const problem = useLiveReading(compass, (state) => state?.problem ?? null);
  return useObservable(view.isFollowingPhone) ? problem : null;
}

interface SkyMapProps {
  readonly observer: Observer;
  readonly routeParams: StackRoutes['SkyMap'];
}

export function SkyMap({ observer, routeParams }: SkyMapProps): ReactElement {
  const { colors } = useAppTheme();
  const nowMs = useUnixTimeMs(MS_PER_MINUTE);
  const view = useSkyView(observer);
  const headingProblem = useHeadingProblem(view);
  const { choice, identifyObject, requestGuidance, sunWarningDialog } = useObjectChoice(
    routeParams,
    observer,
    view,
  );
  const trackedObject = useTrackedObject(choice, observer, view);
  const [openSheet, setOpenSheet] = useState<'layers' | 'search' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useScreenWakeLock();

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <SceneLayout
        header={
          <SkyMapHeader
            view={view}
            observer={observer}
            onShowLayers={() => setOpenSheet('layers')}
            onSearch={() => setOpenSheet('search')}
          />
        }
        banner={<SkyMapBanners observer={observer} headingProblem={headingProblem} />}
        controls={<ViewControls view={view} hasSelection={choice !== null} />}
        panel={
          trackedObject && (
            <ObjectPanel
              key={trackedObject.object.id}
              trackedObject={trackedObject}
              observer={observer}
              nowMs={nowMs}
              isCompassUnreliable={headingProblem !== null}
              onGuide={requestGuidance}
              onClose={() => identifyObject(null)}
            />
          )
        }
        renderScene={(size, labelBounds) => (
          <SkyCanvas
            observer={observer}
            view={view}
            trackedObject={trackedObject}
            size={size}
            labelBounds={labelBounds}
            onTap={identifyObject}
          />
        )}
      />
      {openSheet === 'layers' && <LayerSheet onDismiss={closeSheet} />}
      {openSheet === 'search' && (
        <SearchSheet observer={observer} onChoose={requestGuidance} onDismiss={closeSheet} />
      )}
      {sunWarningDialog}
    </View>
  );
}
