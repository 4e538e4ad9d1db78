import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, FeColorMatrix, Filter, G, Image } from 'react-native-svg';

import { useAppTheme } from '../../../ui/theme/AppTheme';

/** Writes 90% of the luma to the red channel. */
const NIGHT_RED_MATRIX = '0.27 0.53 0.1 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 1 0';

interface SceneImageProps {
  /** A square image. */
  readonly asset: number;
  /** Half of its side. */
  readonly radius: number;
}

/** An image around (0, 0), inside an `Svg`. The night theme turns it red. */
export function SceneImage({ asset, radius }: SceneImageProps): ReactElement {
  const { isNight } = useAppTheme();
  const filterId = useId();
  const image = (
    <Image href={asset} x={-radius} y={-radius} width={2 * radius} height={2 * radius} />
  );
  if (!isNight) {
    return image;
  }
  return (
    <>
      <Defs>
        <Filter id={filterId}>
          <FeColorMatrix type="matrix" values={NIGHT_RED_MATRIX} />
        </Filter>
      </Defs>
      <G filter={`url(#${filterId})`}>{image}</G>
    </>
  );
}

export function RoundSceneImage(props: SceneImageProps): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={props.radius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <SceneImage {...props} />
      </G>
    </>
  );
}
