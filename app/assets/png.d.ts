declare module '*.png' {
  /** The id under which Metro registered the picture. */
  const assetId: number;
  export default assetId;
}
