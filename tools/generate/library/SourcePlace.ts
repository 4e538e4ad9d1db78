import type { LatLon } from '../../../src/core/geodesy/LatLon';
import type { LibraryCategory } from '../../../src/core/library/LibraryPlace';
import type { TranslatedName } from '../../../src/core/locale/Language';

/** A place as read from GeoNames or from a source table. */
export interface SourcePlace extends LatLon {
  readonly id: string;
  readonly category: LibraryCategory;
  readonly name: TranslatedName;
  /** Names that are searched but not displayed. */
  readonly aliases: readonly string[];
  readonly altitudeM: number | null;
  /** See `LibraryTable.countryKeys`. */
  readonly countryKey: string;
  readonly regionName: TranslatedName | null;
  /** Sort key, on the scale of a city's population. */
  readonly importance: number;
}
