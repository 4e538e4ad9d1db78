import { type ReactElement, useId, useMemo } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  type ElevationProfile,
  getProfileHeightM,
} from '../../../core/track/elevation/ElevationProfile';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const VERTEX_SPACING_DP = 1.5;
/** Without a minimum, the noise of a level walk would be drawn as mountains. */
const MINIMUM_HEIGHT_RANGE_M = 60;
export const PROFILE_DOT_RADIUS = 6;

/** The rectangle of an SVG in which `profile` is drawn, in dp. */
export interface ProfileFrame {
  readonly profile: ElevationProfile;
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** The heights at the bottom and the top of a frame. The lowest point stays a tenth above the bottom. */
export function computeHeightRange({ minimumHeightM, maximumHeightM }: ElevationProfile): {
  bottomM: number;
  topM: number;
} {
  const rangeM = Math.max(MINIMUM_HEIGHT_RANGE_M, maximumHeightM - minimumHeightM);
  const topM = (minimumHeightM + maximumHeightM + rangeM) / 2;
  return { bottomM: topM - 1.1 * rangeM, topM };
}

export function projectDistance({ profile, left, width }: ProfileFrame, distanceM: number): number {
  return left + width * Math.min(1, distanceM / profile.lengthM);
}

export function projectHeight({ profile, top, height }: ProfileFrame, heightM: number): number {
  const { bottomM, topM } = computeHeightRange(profile);
  return top + (height * (topM - heightM)) / (topM - bottomM);
}

function projectPoint(frame: ProfileFrame, distanceM: number): { x: number; y: number } {
  return {
    x: projectDistance(frame, distanceM),
    y: projectHeight(frame, getProfileHeightM(frame.profile, distanceM)),
  };
}

function createProfilePath(frame: ProfileFrame): string {
  const segmentCount = Math.ceil(frame.width / VERTEX_SPACING_DP);
  const vertices = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const { x, y } = projectPoint(frame, (frame.profile.lengthM * index) / segmentCount);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join('L')}`;
}

interface ProfileLineProps {
  /** Memoize it. */
  readonly frame: ProfileFrame;
  /** The part up to this distance is muted. */
  readonly passedDistanceM?: number;
}

export function ProfileLine({ frame, passedDistanceM = 0 }: ProfileLineProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const gradientId = useId();
  const clipId = useId();
  const path = useMemo(() => createProfilePath(frame), [frame]);
  const bottom = frame.top + frame.height;
  const stroke = { d: path, fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={isNight ? 0.16 : 0.36} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.04} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Rect x={projectDistance(frame, passedDistanceM)} width={frame.width} height={bottom} />
        </ClipPath>
      </Defs>
      {passedDistanceM > 0 && <Path {...stroke} stroke={colors.outline} />}
      <G clipPath={`url(#${clipId})`}>
        <Path d={`${path}V${bottom}H${frame.left}Z`} fill={`url(#${gradientId})`} />
        <Path {...stroke} stroke={colors.primary} />
      </G>
    </>
  );
}

interface ProfileDotProps {
  readonly frame: ProfileFrame;
  readonly distanceM: number;
}

export function ProfileDot({ frame, distanceM }: ProfileDotProps): ReactElement {
  const { colors } = useAppTheme();
  const { x, y } = projectPoint(frame, distanceM);
  return (
    <Circle
      cx={x}
      cy={y}
      r={PROFILE_DOT_RADIUS}
      fill={colors.onSurface}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}
