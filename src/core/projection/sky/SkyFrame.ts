import type { Satellite } from '../../astronomy/satellites/Satellite';
import type {
  Constellation,
  DeepSkyObject,
  SkyObject,
  SolarSystemBody,
  Star,
} from '../../astronomy/SkyObject';
import type { Quaternion } from '../../math/quaternion';
import type { Vector3 } from '../../math/vector3';
import type { Projection } from '../Projection';
import type { ScreenPoint, ScreenSize } from '../screenGeometry';
import type { ViewAxes } from '../viewRotation';
import type { SkyLayer, SkyScene } from './SkyScene';
import type { SkySymbol } from './SkySymbol';

export interface SkySelection {
  readonly object: SkyObject;
  /** An airless ENU unit vector. */
  readonly direction: Vector3;
  /** `near`: the object is at the reticle, but the compass is too unreliable to confirm it. */
  readonly state: 'identified' | 'guiding' | 'near' | 'found';
}

export interface SkyFrameInputs {
  readonly scene: SkyScene;
  readonly satellites: readonly SkySymbol<Satellite>[];
  readonly selection: SkySelection | null;
  readonly hiddenLayers: readonly SkyLayer[];
  /** The true bearing of 0° on the horizon's scale: the declination for a magnetic scale. */
  readonly northBearingDeg: number;
  /** A `Horizon`'s altitudes without refraction. By default the ground ends at 0°. */
  readonly skylineDeg?: Float32Array;
  readonly rotation: Quaternion;
  /** The horizontal field of view, across `size.width`. */
  readonly fieldOfViewDeg: number;
  readonly size: ScreenSize;
  /** The image of the line of sight. By default it is slightly above the middle of `size`. */
  readonly center?: ScreenPoint;
  /** Restricts the figures and their names to these IAU abbreviations. */
  readonly constellationDesignations?: readonly string[];
}

export interface ProjectedSymbol<Subject extends SkyObject = SkyObject> extends ScreenPoint {
  readonly object: Subject;
  readonly radius: number;
}

export interface HorizonTick {
  readonly azimuthDeg: number;
  /** The screen position of `azimuthDeg` at altitude 0°. */
  readonly point: ScreenPoint;
  /** The unit screen vector from `point` toward the nadir. */
  readonly normal: ScreenPoint;
}

export interface ProjectedSelection extends SkySelection {
  /** Null when it is too far behind the view to be projected. */
  readonly point: ScreenPoint | null;
  /** From the centre of the view, clockwise from the top of the screen. */
  readonly screenAngleDeg: number;
}

/** Everything in view, in screen coordinates. */
export interface SkyFrame {
  /** Projects ENU directions to the screen. */
  readonly projection: Projection;
  /** `projection.axes` as J2000 vectors. */
  readonly equatorialAxes: ViewAxes;
  /** The faintest star magnitude at this zoom. It can exceed that of the catalogue. */
  readonly magnitudeLimit: number;
  readonly groundOpacity: number;
  readonly stars: readonly ProjectedSymbol<Star>[];
  readonly deepSkyObjects: readonly ProjectedSymbol<DeepSkyObject>[];
  readonly bodies: readonly ProjectedSymbol<SolarSystemBody>[];
  readonly satellites: readonly ProjectedSymbol<Satellite>[];
  /** The anchor points of the constellations' name labels. */
  readonly constellations: readonly ProjectedSymbol<Constellation>[];
  /** Each two consecutive points are one line segment. */
  readonly figurePoints: ScreenPoint[];
  /** The line segments of the selected constellation, or else of a prominent central one. */
  readonly featuredFigurePoints: ScreenPoint[];
  readonly horizonTicks: readonly HorizonTick[];
  /** The direction of the Moon's lit limb, clockwise from the top of the screen. */
  readonly moonLimbAngleDeg: number;
  readonly selection: ProjectedSelection | null;
}
