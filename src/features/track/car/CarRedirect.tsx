import { useEffect, useEffectEvent } from 'react';

import { useReturnToCar } from './carHooks';

/** Replaces straight-line guidance to the parked car, which would end at the entrance. */
export function CarRedirect(): null {
  const returnToCar = useEffectEvent(useReturnToCar());
  useEffect(() => returnToCar(), []);
  return null;
}
