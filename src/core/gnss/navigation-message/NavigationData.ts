import type { Ephemeris, IonosphereParameters } from '../ephemeris/Ephemeris';

/** What one navigation message completed. Most messages complete nothing. */
export interface NavigationData {
  readonly ephemeris?: Ephemeris;
  readonly ionosphere?: IonosphereParameters;
}
