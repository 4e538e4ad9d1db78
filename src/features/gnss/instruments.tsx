import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { createTickPath, listTickAngles } from '../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';

/** A ring of ticks inside `radius`, around the origin of an `Svg`. */
export function BezelTicks({ radius }: { readonly radius: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Path
        d={createTickPath(listTickAngles(5, 30), radius, 4)}
        stroke={colors.outline}
        strokeOpacity={0.6}
      />
      <Path
        d={createTickPath(listTickAngles(30), radius, 8)}
        stroke={colors.outline}
        strokeWidth={2}
      />
    </>
  );
}

/** Four lines of `radius` from the origin, as an SVG path. */
export function createCrossPath(radius: number): string {
  return createTickPath(listTickAngles(90), radius, radius);
}
