export interface MapPalette {
  /** Behind the coordinate grid, where nothing is known about the ground. */
  readonly background: string;
  readonly grid: string;
  readonly land: string;
  readonly water: string;
  readonly vegetation: string;
  readonly building: string;
  readonly path: string;
  readonly minorRoad: string;
  readonly majorRoad: string;
  readonly border: string;
  readonly label: string;
  readonly placeLabel: string;
  readonly waterLabel: string;
}
