import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { findSkyObject } from '../../../core/astronomy/catalogs';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import { getBody, type SkyObject } from '../../../core/astronomy/SkyObject';
import type { Aim } from '../../../core/projection/aim';
import { createSkyScene, needsSunWarning } from '../../../core/projection/sky/SkyScene';
import { createObservable } from '../../../core/state/Observable';
import { useTickListener } from '../../../ui/hooks/clockHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { type StackRoutes, useAppNavigation } from '../../../ui/navigation/routes';
import { ConfirmDialog } from '../../../ui/overlays/ConfirmDialog';
import type { Observer } from '../../observer/model/Observer';
import { useSatellites } from '../useSatelliteCatalog';
import { computeResolvingFieldOfViewDeg } from './computeResolvingFieldOfViewDeg';
import type { SkyView } from './SkyView';
import type { ObjectChoice } from './useTrackedObject';

interface ObjectChoiceControls {
  readonly choice: ObjectChoice | null;
  /** Null clears the choice. */
  readonly identifyObject: (object: SkyObject | null) => void;
  /** Guides to the object while the map follows the phone, and otherwise centres it. */
  readonly locateObject: (object: SkyObject) => void;
  /** Makes the map follow the phone. Requires confirmation when the user might face the Sun. */
  readonly requestGuidance: (object: SkyObject) => void;
  readonly sunWarningDialog: ReactElement | null;
}

/** Starts with the object of `routeParams`, again whenever they are set. */
export function useObjectChoice(
  routeParams: StackRoutes['SkyMap'],
  observer: Observer,
  view: SkyView,
  chosenTimeMs: number | null,
): ObjectChoiceControls {
  const { clock, motionSensors } = useRuntime().services;
  const navigation = useAppNavigation();
  const { t } = useLocalization();
  const satellites = useSatellites();
  const [choice, setChoice] = useState<ObjectChoice | null>(null);
  const [hazardousObject, setHazardousObject] = useState<SkyObject | null>(null);

  function centerOnObject(object: SkyObject): void {
    setChoice({ object });
    const unixTimeMs = chosenTimeMs ?? clock.getUnixTimeMs();
    const position = computeHorizontalPosition(object, observer, unixTimeMs);
    if (position !== null) {
      view.centerOn(position);
    }
  }

  function showObjectAt(object: SkyObject, unixTimeMs: number): void {
    centerOnObject(object);
    view.fieldOfViewDeg.setValue(
      computeResolvingFieldOfViewDeg(createSkyScene(observer, unixTimeMs), object.id),
    );
  }

  function startGuidance(object: SkyObject, isSunWarningConfirmed: boolean): void {
    setChoice({ object, aim: createObservable<Aim | null>(null), isSunWarningConfirmed });
    view.followPhone();
  }

  function isSunHazard(object: SkyObject): boolean {
    const nowMs = clock.getUnixTimeMs();
    const isSunUp = computeHorizontalPosition(getBody('sun'), observer, nowMs).altitudeDeg > 0;
    // At a chosen time, any object can be in the direction of the real Sun.
    return (chosenTimeMs !== null && isSunUp) || needsSunWarning(object, observer, nowMs);
  }

  function requestGuidance(object: SkyObject): void {
    if (!motionSensors.hasSensor('magnetometer')) {
      centerOnObject(object);
    } else if (observer.isPlanned) {
      // The new parameters repeat the request for the present and the user's own position.
      navigation.navigate('SkyMap', { objectId: object.id }, { pop: true });
    } else if (isSunHazard(object)) {
      setHazardousObject(object);
    } else {
      startGuidance(object, false);
    }
  }

  // The Sun can rise, or a satellite can approach it, after guidance has started.
  useTickListener(() => {
    if (choice?.aim && !choice.isSunWarningConfirmed && isSunHazard(choice.object)) {
      setChoice({ object: choice.object });
      setHazardousObject(choice.object);
    }
  });

  const routeObject = routeParams?.objectId
    ? findSkyObject(routeParams.objectId, satellites ?? [])
    : null;
  const handleRouteObject = useEffectEvent((object: SkyObject) =>
    chosenTimeMs === null ? requestGuidance(object) : showObjectAt(object, chosenTimeMs),
  );
  useEffect(() => {
    if (routeObject !== null) {
      handleRouteObject(routeObject);
    }
  }, [routeObject, routeParams]);

  const isNearSun = hazardousObject?.id !== 'sun' && chosenTimeMs === null;
  return {
    choice,
    identifyObject: (object) => setChoice(object && { object }),
    locateObject: (object) =>
      view.isFollowingPhone.getValue() ? requestGuidance(object) : centerOnObject(object),
    requestGuidance,
    sunWarningDialog: hazardousObject && (
      <ConfirmDialog
        isCaution
        icon="weather-sunny-alert"
        title={t('skyMap.sunWarning.title')}
        message={t(`skyMap.sunWarning.${isNearSun ? 'nearSun' : 'sun'}`)}
        confirmLabel={t('common.actions.continue')}
        onConfirm={() => startGuidance(hazardousObject, true)}
        onDismiss={() => setHazardousObject(null)}
      />
    ),
  };
}
