import type { HorizontalPosition } from '../frames';
import type { BodyId, Constellation, PlanetId } from '../SkyObject';
import type { TimeInterval } from '../timeSearch';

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

export type MeteorShowerId =
  | 'quadrantids'
  | 'lyrids'
  | 'etaAquariids'
  | 'deltaAquariids'
  | 'perseids'
  | 'orionids'
  | 'leonids'
  | 'geminids'
  | 'ursids';

export interface MeteorViewing {
  /** The best time, which is within `bestHours`. */
  readonly timeMs: number;
  readonly bestHours: TimeInterval;
  /** An upper bound: the peak rate under a fully dark sky, at the radiant's altitude at `timeMs`. */
  readonly hourlyRate: number;
  /** The Moon's illuminated fraction, or 0 when it is down throughout `bestHours`. */
  readonly moonlightFraction: number;
}

export interface MeteorShower {
  readonly kind: 'meteorShower';
  /** The predicted peak. */
  readonly timeMs: number;
  readonly showerId: MeteorShowerId;
  /** The constellation of the radiant, with the radiant's own coordinates. */
  readonly radiant: Constellation;
  /** For the night nearest to the peak. Null when the radiant is never high in a dark sky. */
  readonly viewing: MeteorViewing | null;
}

export type SkyEvent = MeteorShower | SolarEclipse | LunarEclipse | Conjunction | PlanetEvent;

/** The best time to look. An opposition, and an event that is not visible, keep their own time. */
export function getDisplayTimeMs(event: SkyEvent): number {
  const isOpposition = event.kind === 'planet' && event.type === 'opposition';
  return isOpposition || event.viewing === null ? event.timeMs : event.viewing.timeMs;
}

/** The object on which the sky map centres. */
export function getMainObjectId(event: SkyEvent): string {
  switch (event.kind) {
    case 'meteorShower':
      return event.radiant.id;
    case 'solarEclipse':
      return 'sun';
    case 'lunarEclipse':
      return 'moon';
    case 'conjunction':
      return event.bodyIds[1];
    case 'planet':
      return event.planetId;
  }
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
