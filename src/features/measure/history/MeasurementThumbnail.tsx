import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { createPolylinePath } from '../../../core/projection/screenGeometry';
import type { Measurement, MeasurementKind } from '../../../store/measurements';
import type { IconName } from '../../../ui/components/Icon';
import { IconTile, TILE_SIZE } from '../../../ui/components/IconTile';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII } from '../../../ui/theme/metrics';
import { fitVertices, listPlanVertices } from '../plan/planGeometry';

const SIZE = { width: TILE_SIZE, height: TILE_SIZE };

export const KIND_ICONS: Record<MeasurementKind, IconName> = {
  distance: 'ruler',
  area: 'vector-square',
  level: 'spirit-level',
};

/** The shape of an area, or else the icon of the measurement's kind. */
export function MeasurementThumbnail({
  measurement,
}: {
  readonly measurement: Measurement;
}): ReactElement {
  const { colors } = useAppTheme();
  const vertices = listPlanVertices(measurement);
  if (vertices.length === 0) {
    return <IconTile icon={KIND_ICONS[measurement.kind]} tone="primary" />;
  }
  const { points } = fitVertices(vertices, { ...SIZE, margin: 7 });
  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Rect {...SIZE} rx={RADII.field} fill={colors.primaryContainer} />
        <Path
          d={`${createPolylinePath(points)}Z`}
          fill={colors.primary}
          fillOpacity={0.25}
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
