export interface OnlineMapSource {
  /** TileJSON of vector tiles in the OpenMapTiles schema, which the app's own styles draw. */
  readonly tileJsonUrl: string;
  /** Hosted MapLibre styles. Each replaces the app's own style of its theme while it loads. */
  readonly styleUrls: Readonly<Partial<Record<'dark' | 'light' | 'night', string>>>;
  /** Plain text, shown on the map. */
  readonly attribution: string;
}
