import { useState } from 'react';

import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import { TARGET_COLOURS } from '../../../store/targets';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { type TargetForm, useTargetForm } from '../form/TargetFields';
import { type ChosenPlace, suggestFormValues } from './ChosenPlace';

/** Design decision: a pin that moves less than this is a correction of the same place. */
const SAME_PLACE_RADIUS_M = 100;

/** Typed coordinates have no name. They change with each digit, and remain the same place. */
function isAnotherPlace(place: ChosenPlace, previousPlace: ChosenPlace): boolean {
  const hasName = place.name !== undefined || previousPlace.name !== undefined;
  return hasName && computeSphericalDistanceM(place, previousPlace) > SAME_PLACE_RADIUS_M;
}

/** The form of a new target. The edits that describe one place do not carry over to another. */
export function usePlaceForm(place: ChosenPlace | null): TargetForm {
  const { store } = useRuntime();
  // Consecutive targets get different colours.
  const [colour] = useState(
    TARGET_COLOURS[store.targets.getValue().length % TARGET_COLOURS.length],
  );
  const form = useTargetForm({
    ...suggestFormValues(place),
    alt: place?.alt ?? null,
    collectionId: null,
    colour,
  });

  const [previousPlace, setPreviousPlace] = useState(place);
  if (place !== null && (place.lat !== previousPlace?.lat || place.lon !== previousPlace.lon)) {
    setPreviousPlace(place);
    if (previousPlace !== null && isAnotherPlace(place, previousPlace)) {
      form.resetFields(['name', 'altitudeText']);
    }
  }
  return form;
}
