import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { MS_PER_MINUTE } from '../../../core/units/time';
import {
  type HeadingProblem,
  observePointingCompass,
} from '../../../runtime/orientation/observeCompassState';
import { Banner } from '../../../ui/components/Banner';
import { useScreenWakeLock } from '../../../ui/hooks/screenActivity';
import { useLiveReading } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { StackRoutes } from '../../../ui/navigation/routes';
import { HeadingProblemBanner } from '../../../ui/orientation/HeadingProblemBanner';
import { SceneLayout } from '../../../ui/orientation/SceneLayout';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Observer } from '../../observer/model/Observer';
import { LayerSheet } from './LayerSheet';
import { ObserverChip } from './ObserverChip';
import { ObjectPanel } from './panel/ObjectPanel';
import { SearchSheet } from './SearchSheet';
import { SkyCanvas } from './SkyCanvas';
import { SkyMapHeader } from './SkyMapHeader';
import type { SkyView } from './SkyView';
import { useMapTimeMs } from './time/mapTimeHooks';
import { TimeBar } from './time/TimeBar';
import { useObjectChoice } from './useObjectChoice';
import { useSkyView } from './useSkyView';
import { useTrackedObject } from './useTrackedObject';
import { ViewControls } from './ViewControls';

interface SkyMapBannersProps {
  readonly headingProblem: HeadingProblem | null;
}

function SkyMapBanners({ headingProblem }: SkyMapBannersProps): ReactElement {
  const { motionSensors } = useRuntime().services;
  const { t } = useLocalization();
  const [isCompassNoticeShown, setIsCompassNoticeShown] = useState(
    !motionSensors.hasSensor('magnetometer'),
  );
  return (
    <>
      {headingProblem !== null && <HeadingProblemBanner problem={headingProblem} />}
      {isCompassNoticeShown && (
        <Banner
          icon="compass-off-outline"
          title={t('compass.dial.unsupported.title')}
          message={t('skyMap.noCompass')}
          action={{
            label: t('common.actions.close'),
            onPress: () => setIsCompassNoticeShown(false),
          }}
        />
      )}
    </>
  );
}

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
  /** Null for the present. */
  readonly chosenTimeMs: number | null;
  readonly onChooseTime: (unixTimeMs: number | null) => void;
}

export function SkyMap({
  observer,
  routeParams,
  chosenTimeMs,
  onChooseTime,
}: SkyMapProps): ReactElement {
  const { colors } = useAppTheme();
  const unixTimeMs = useMapTimeMs(chosenTimeMs, MS_PER_MINUTE);
  // While the time scale is dragged, the map renders ahead of the panel's rise and set search.
  const panelTimeMs = useDeferredValue(unixTimeMs);
  const view = useSkyView(observer);
  const headingProblem = useHeadingProblem(view);
  const isCompassUnreliable = headingProblem !== null;
  const { choice, identifyObject, locateObject, requestGuidance, sunWarningDialog } =
    useObjectChoice(routeParams, observer, view, chosenTimeMs);
  const trackedObject = useTrackedObject(choice, observer, view, chosenTimeMs, isCompassUnreliable);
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
            isCompassUnreliable={isCompassUnreliable}
            onShowLayers={() => setOpenSheet('layers')}
            onSearch={() => setOpenSheet('search')}
          />
        }
        banner={
          <>
            <ObserverChip observer={observer} unixTimeMs={unixTimeMs} />
            {chosenTimeMs !== null && (
              <TimeBar
                unixTimeMs={chosenTimeMs}
                observer={observer}
                onChange={onChooseTime}
                onReset={() => onChooseTime(null)}
              />
            )}
            <SkyMapBanners headingProblem={headingProblem} />
          </>
        }
        controls={
          <ViewControls
            view={view}
            hasSelection={choice !== null}
            onChooseTime={chosenTimeMs === null ? () => onChooseTime(unixTimeMs) : undefined}
          />
        }
        panel={
          trackedObject && (
            <ObjectPanel
              key={trackedObject.object.id}
              trackedObject={trackedObject}
              observer={observer}
              nowMs={panelTimeMs}
              isCompassUnreliable={isCompassUnreliable}
              onGuide={requestGuidance}
              onClose={() => identifyObject(null)}
            />
          )
        }
        renderScene={(size, labelBounds) => (
          <SkyCanvas
            observer={observer}
            chosenTimeMs={chosenTimeMs}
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
        <SearchSheet
          observer={observer}
          unixTimeMs={unixTimeMs}
          onChoose={locateObject}
          onDismiss={closeSheet}
        />
      )}
      {sunWarningDialog}
    </View>
  );
}
