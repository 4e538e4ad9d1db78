import { useWindowDimensions } from 'react-native';

import { computeRulerScale, type RulerScale } from '../../../core/measure/rulerScale';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';

export function useRulerScale(): RulerScale {
  const { services, store } = useRuntime();
  // A change of display scaling changes the window's dimensions, which causes a render.
  useWindowDimensions();
  return computeRulerScale(services.display.getMetrics(), useObservable(store.rulerCalibration));
}
