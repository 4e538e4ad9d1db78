export interface MapPalette {
  /** The name of a sprite sheet in `assets/map/sprites`, whose icons have these colours. */
  readonly spriteName: string;
  /** Behind the coordinate grid, where nothing is known about the ground. */
  readonly background: string;
  readonly grid: string;
  readonly land: string;
  readonly grass: string;
  readonly forest: string;
  readonly rock: string;
  readonly building: string;
  readonly water: string;
  readonly stream: string;
  readonly contour: string;
  readonly path: string;
  readonly track: string;
  readonly minorRoad: string;
  readonly majorRoad: string;
  readonly casing: string;
  readonly routeCasing: string;
  readonly border: string;
  readonly label: string;
  readonly caption: string;
  readonly waterLabel: string;
  readonly contourLabel: string;
  readonly hutLabel: string;
  readonly halo: string;
  readonly shadow: string;
  readonly highlight: string;
}
