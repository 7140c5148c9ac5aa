// Metro bundles these files as assets (metro.config.js). Importing one gives its asset id.

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.data' {
  const assetId: number;
  export default assetId;
}
