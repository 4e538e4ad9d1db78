import type { HorizontalPosition } from '../frames';
import type { BodyId, PlanetId } from '../SkyObject';

/** The central phase is totality or annularity. */
export type ContactName =
  | 'penumbralStart'
  | 'partialStart'
  | 'centralStart'
  | 'maximum'
  | 'centralEnd'
  | 'partialEnd'
  | 'penumbralEnd';

export interface EclipseContact {
  readonly name: ContactName;
  readonly timeMs: number;
  /** The position of the eclipsed body at `timeMs`. */
  readonly position: HorizontalPosition;
}

export type SolarEclipseType = 'partial' | 'annular' | 'total';

/** All fields but `contacts` describe the deepest phase with the Sun above the horizon. */
export interface LocalSolarEclipse {
  readonly timeMs: number;
  readonly type: SolarEclipseType;
  /** The covered fraction of the Sun's area. */
  readonly obscuration: number;
  /** The Moon's centre and radius, in solar radii from the Sun's centre. */
  readonly moonDisc: { readonly right: number; readonly up: number; readonly radius: number };
  readonly contacts: readonly EclipseContact[];
}

export interface SolarEclipse {
  readonly kind: 'solarEclipse';
  /** The time of greatest eclipse for the whole Earth, not for the observer. */
  readonly timeMs: number;
  readonly type: SolarEclipseType;
  /** Null when the observer sees no phase. */
  readonly viewing: LocalSolarEclipse | null;
}

export interface LunarEclipse {
  readonly kind: 'lunarEclipse';
  readonly timeMs: number;
  readonly type: 'penumbral' | 'partial' | 'total';
  /** The fraction of the Moon's area in the umbra at `timeMs`. */
  readonly obscuration: number;
  readonly contacts: readonly EclipseContact[];
  /** The deepest phase with the Moon above the horizon. Null when it is below throughout. */
  readonly viewing: { readonly timeMs: number } | null;
}

export interface Approach {
  readonly timeMs: number;
  readonly separationDeg: number;
}

/** A minimum of the geocentric separation. */
export interface Conjunction extends Approach {
  readonly kind: 'conjunction';
  readonly bodyIds: readonly [BodyId, PlanetId];
  /** The closest topocentric approach with both bodies up in a dark sky, within 12 hours. */
  readonly viewing: Approach | null;
}

/** An opposition, or a greatest elongation of Mercury or Venus. */
export interface PlanetEvent {
  readonly kind: 'planet';
  readonly timeMs: number;
  readonly type: 'opposition' | 'morningElongation' | 'eveningElongation';
  readonly planetId: PlanetId;
  readonly elongationDeg: number;
  /** When the planet is highest in a dark sky, within 12 hours. Null when it never is in one. */
  readonly viewing: { readonly timeMs: number } | null;
}

export type SkyEvent = SolarEclipse | LunarEclipse | Conjunction | PlanetEvent;

/** The best time to look. An opposition, and an event that is not visible, keep their own time. */
export function getDisplayTimeMs(event: SkyEvent): number {
  const isOpposition = event.kind === 'planet' && event.type === 'opposition';
  return isOpposition || event.viewing === null ? event.timeMs : event.viewing.timeMs;
}

/** Empty unless `event` is an eclipse that has contacts for the observer. */
export function listContacts(event: SkyEvent): readonly EclipseContact[] {
  if (event.kind === 'solarEclipse') {
    return event.viewing?.contacts ?? [];
  }
  return event.kind === 'lunarEclipse' ? event.contacts : [];
}

/** Null for an eclipse without a central phase. */
export function computeCentralDurationMs(contacts: readonly EclipseContact[]): number | null {
  const start = contacts.find(({ name }) => name === 'centralStart');
  const end = contacts.find(({ name }) => name === 'centralEnd');
  return start && end ? end.timeMs - start.timeMs : null;
}
