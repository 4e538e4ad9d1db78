import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Quaternion } from '../../../core/math/quaternion';
import type { Projection } from '../../../core/projection/Projection';
import { projectLines } from '../../../core/projection/projectLines';
import { createPolylinePath, type ScreenSize } from '../../../core/projection/screenGeometry';
import { computeViewAxes } from '../../../core/projection/viewRotation';
import type { Observable } from '../../../core/state/Observable';
import type { DailyPath, PathBodyId } from '../../../core/terrain/DailyPath';
import type { Horizon } from '../../../core/terrain/Horizon';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { getPathColor } from '../paths/pathLabels';
import { createPathLine, createRidgeLine, type SceneLine } from './sceneLines';

const RIDGE_WIDTH = 2;
const PATH_WIDTH = 2.5;
const CASING_WIDTH = 2;
/** With round caps, a very short dash is a dot. */
const DOT_INTERVALS = [0.1, 7];

export interface SceneView {
  readonly rotation: Observable<Quaternion | null>;
  /** In dp per radian. */
  readonly focalLength: number;
  /** That of the camera preview. */
  readonly size: ScreenSize;
}

interface LinePaths {
  readonly solidPath: SharedValue<string>;
  readonly dottedPath: SharedValue<string>;
}

/** Projects `line` with each frame, without a render. */
function useLinePaths(
  line: SceneLine | null,
  { rotation, focalLength, size }: SceneView,
): LinePaths {
  const solidPath = useSharedValue('');
  const dottedPath = useSharedValue('');

  function updatePaths(): void {
    const currentRotation = rotation.getValue();
    if (currentRotation === null) {
      return;
    }
    const projection: Projection = {
      kind: 'perspective',
      axes: computeViewAxes(currentRotation),
      center: { x: size.width / 2, y: size.height / 2 },
      focalLength,
    };
    const createPath = (parts: SceneLine['solidParts'] = []): string =>
      projectLines(parts, projection, size).map(createPolylinePath).join('');
    solidPath.set(createPath(line?.solidParts));
    dottedPath.set(createPath(line?.dottedParts));
  }

  useLiveListener(rotation, updatePaths);
  const handleInputChange = useEffectEvent(updatePaths);
  useEffect(() => handleInputChange(), [line, focalLength, size]);
  return { solidPath, dottedPath };
}

function useBodyPaths(bodyId: PathBodyId, paths: readonly DailyPath[], view: SceneView): LinePaths {
  const path = paths.find((candidate) => candidate.bodyId === bodyId);
  return useLinePaths(
    useMemo(() => (path ? createPathLine(path) : null), [path]),
    view,
  );
}

interface LineProps extends LinePaths {
  readonly color: string;
  readonly casingColor: string;
  readonly width: number;
}

function Line({ solidPath, dottedPath, color, casingColor, width }: LineProps): ReactElement {
  const casing = { color: casingColor, opacity: 0.45, strokeWidth: width + CASING_WIDTH };
  return (
    <Group style="stroke" strokeCap="round" strokeJoin="round">
      <Path path={solidPath} {...casing} />
      <Path path={solidPath} color={color} strokeWidth={width} />
      <Group>
        <DashPathEffect intervals={DOT_INTERVALS} />
        <Path path={dottedPath} {...casing} />
        <Path path={dottedPath} color={color} strokeWidth={width} />
      </Group>
    </Group>
  );
}

export interface SceneContent {
  /** Null hides the ridge line. */
  readonly horizon: Horizon | null;
  readonly isPositionExact: boolean;
  readonly paths: readonly DailyPath[];
}

/** The ridge line and the paths of the Sun and the Moon. */
export const SceneCanvas = memo(function SceneCanvas({
  horizon,
  isPositionExact,
  paths,
  ...view
}: SceneContent & SceneView): ReactElement {
  const theme = useAppTheme();
  const ridgeLine = useMemo(
    () => horizon && createRidgeLine(horizon, isPositionExact),
    [horizon, isPositionExact],
  );
  const ridgePaths = useLinePaths(ridgeLine, view);
  const moonPaths = useBodyPaths('moon', paths, view);
  const sunPaths = useBodyPaths('sun', paths, view);
  const casingColor = theme.colors.background;
  const pathStyle = { casingColor, width: PATH_WIDTH };
  return (
    <View aria-hidden style={styles.layer}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Line
          {...ridgePaths}
          color={theme.colors.primary}
          casingColor={casingColor}
          width={RIDGE_WIDTH}
        />
        <Line {...moonPaths} {...pathStyle} color={getPathColor('moon', theme)} />
        <Line {...sunPaths} {...pathStyle} color={getPathColor('sun', theme)} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
