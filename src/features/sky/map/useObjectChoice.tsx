import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { findSkyObject } from '../../../core/astronomy/catalog/findSkyObject';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { Aim } from '../../../core/projection/aim';
import { needsSunWarning } from '../../../core/projection/sky/SkyScene';
import { createObservable } from '../../../core/state/Observable';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import type { StackRoutes } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import { useSatellites } from '../../../ui/sky/useSatellites';
import type { SkyView } from './SkyView';
import type { ObjectChoice } from './useTrackedObject';

interface ObjectChoiceControls {
  readonly choice: ObjectChoice | null;
  /** Null clears the choice. */
  readonly identifyObject: (object: SkyObject | null) => void;
  /** Requires confirmation when the user would face the Sun. */
  readonly requestGuidance: (object: SkyObject) => void;
  readonly sunWarningDialog: ReactElement | null;
}

/** Starts with guidance to the object of `routeParams`, again whenever they are set. */
export function useObjectChoice(
  routeParams: StackRoutes['SkyMap'],
  observer: LatLon,
  view: SkyView,
): ObjectChoiceControls {
  const { clock } = useRuntime().services;
  const { t } = useLocalization();
  const satellites = useSatellites();
  const [choice, setChoice] = useState<ObjectChoice | null>(null);
  const [hazardousObject, setHazardousObject] = useState<SkyObject | null>(null);

  function startGuidance(object: SkyObject): void {
    setChoice({ object, aim: createObservable<Aim | null>(null) });
    const position = computeHorizontalPosition(object, observer, clock.getUnixTimeMs());
    if (position !== null && !view.isFollowingPhone.getValue()) {
      view.centerOn(position);
    }
  }

  function requestGuidance(object: SkyObject): void {
    if (needsSunWarning(object, observer, clock.getUnixTimeMs())) {
      setHazardousObject(object);
    } else {
      startGuidance(object);
    }
  }

  const routeObject = routeParams?.objectId
    ? findSkyObject(routeParams.objectId, satellites ?? [])
    : null;
  const handleRouteObject = useEffectEvent(requestGuidance);
  useEffect(() => {
    if (routeObject !== null) {
      handleRouteObject(routeObject);
    }
  }, [routeObject, routeParams]);

  return {
    choice,
    identifyObject: (object) => setChoice(object && { object }),
    requestGuidance,
    sunWarningDialog: hazardousObject && (
      <ConfirmDialog
        icon="weather-sunny-alert"
        title={t('skyMap.sunWarning.title')}
        message={t(`skyMap.sunWarning.${hazardousObject.id === 'sun' ? 'sun' : 'nearSun'}`)}
        confirmLabel={t('common.actions.continue')}
        onConfirm={() => startGuidance(hazardousObject)}
        onDismiss={() => setHazardousObject(null)}
      />
    ),
  };
}
