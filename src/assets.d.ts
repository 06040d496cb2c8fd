declare module '*.db' {
  /** The bundler's id of the asset. */
  const asset: number;
  export default asset;
}
