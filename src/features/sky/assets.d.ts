declare module '*.ttf' {
  /** Metro's ID of the asset. */
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  /** Metro's ID of the asset. */
  const assetId: number;
  export default assetId;
}
