/** Metro turns an imported sound into the id of an asset that ships with the app. */
declare module "*.m4a" {
  const asset: number;
  export default asset;
}
