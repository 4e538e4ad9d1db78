import type { LatLon } from '../../../src/core/geodesy/LatLon';
import type { LibraryCategory } from '../../../src/core/library/LibraryPlace';
import type { TranslatedName } from '../../../src/core/locale/Language';

export interface SourceRegion {
  /** Such as "US.IL". */
  readonly code: string;
  readonly name: TranslatedName;
  readonly aliases: readonly string[];
}

/** A place as read from GeoNames or from a source table. */
export interface SourcePlace extends LatLon {
  readonly category: LibraryCategory;
  readonly name: TranslatedName;
  /** Names that are searched but not displayed. */
  readonly aliases: readonly string[];
  readonly altitudeM: number | null;
  /** ISO 3166-1 codes separated by spaces. Empty in a disputed territory. */
  readonly countryKey: string;
  readonly region: SourceRegion | null;
  /** Sort key, on the scale of a city's population. */
  readonly importance: number;
}
