import { array, number, object, type ObjectSchema, string } from 'yup';

import type { PlaneVector } from '../core/math/planeVector';
import type { Vector3 } from '../core/math/vector3';
import type { ArCamera } from '../core/measure/ArFrame';
import { MAXIMUM_POINT_COUNT } from '../core/measure/outline';
import { MAXIMUM_VERTEX_COUNT } from '../core/survey/boundary';
import { createNameSchema, idSchema, photoUriSchema, timestampSchema } from './fieldSchemas';
import type { Entity, StoreOperations, Table } from './Table';

export const MAXIMUM_MEASUREMENT_NAME_LENGTH = 60;

const MEASUREMENT_KINDS = ['distance', 'area', 'level'] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

const UNITS = { distance: 'm', area: 'm2', level: 'deg' } as const;

export interface Measurement extends Entity {
  readonly name: string;
  readonly kind: MeasurementKind;
  /** In `unit`, whatever the `units` setting is. */
  readonly value: number;
  readonly unit: (typeof UNITS)[MeasurementKind];
  /** In metres, in the AR world frame. Empty for the ruler and the level. */
  readonly points: Vector3[];
  /** Set for a surveyed boundary, which has no `points` when it has too many corners. */
  readonly perimeterM?: number;
  /** Of a surveyed boundary's positions, when it is known. */
  readonly accuracyM?: number;
  /** The simplified shape of a surveyed boundary that has no `points`. It is only drawn. */
  readonly planVertices?: PlaneVector[];
  /** Null unless `kind` is `level`; see `TiltAngles` for the signs. */
  readonly pitchDeg: number | null;
  readonly rollDeg: number | null;
  /** A `FileStorage` path below `photos/`. */
  readonly photoUri: string | null;
  /** Set for an AR snapshot, so that `points` can be drawn on it. */
  readonly photoCamera: ArCamera | null;
  readonly createdAt: string;
}

type MeasurementStore = StoreOperations & { readonly measurements: Table<Measurement> };

export const measurementNameSchema = createNameSchema(MAXIMUM_MEASUREMENT_NAME_LENGTH);

const vectorShape = { x: number().required(), y: number().required(), z: number().required() };
const tiltSchema = number().min(-90).max(90).nullable().defined();

export const measurementSchema: ObjectSchema<Measurement> = object({
  id: idSchema,
  name: measurementNameSchema,
  kind: string().required().oneOf(MEASUREMENT_KINDS),
  value: number().required().min(0),
  unit: string().required().oneOf(Object.values(UNITS)),
  points: array(object(vectorShape)).required().max(MAXIMUM_POINT_COUNT),
  perimeterM: number().min(0).optional(),
  accuracyM: number().min(0).optional(),
  planVertices: array(object({ eastM: number().required(), northM: number().required() }))
    .max(MAXIMUM_VERTEX_COUNT)
    .optional(),
  pitchDeg: tiltSchema,
  rollDeg: tiltSchema,
  photoUri: photoUriSchema,
  photoCamera: object({
    positionM: object(vectorShape),
    cameraToWorld: object({ ...vectorShape, w: number().required() }),
    projectionMatrix: array(number().required()).required().length(16),
  })
    .nullable()
    .defined(),
  createdAt: timestampSchema,
});

export function isSurveyedBoundary({ perimeterM }: Measurement): boolean {
  return perimeterM !== undefined;
}

export type MeasurementDraft = Pick<Measurement, 'name' | 'kind' | 'value'> &
  Partial<
    Pick<
      Measurement,
      'points' | 'perimeterM' | 'accuracyM' | 'planVertices' | 'pitchDeg' | 'rollDeg'
    >
  >;

export function addMeasurement(store: MeasurementStore, draft: MeasurementDraft): Measurement {
  const measurement: Measurement = {
    id: store.createId(),
    name: draft.name,
    kind: draft.kind,
    value: draft.value,
    unit: UNITS[draft.kind],
    points: draft.points ?? [],
    perimeterM: draft.perimeterM,
    accuracyM: draft.accuracyM,
    planVertices: draft.planVertices,
    pitchDeg: draft.pitchDeg ?? null,
    rollDeg: draft.rollDeg ?? null,
    photoUri: null,
    photoCamera: null,
    createdAt: store.createTimestamp(),
  };
  store.measurements.putEntity(measurement);
  return measurement;
}
