/// <reference types="expo/types" />

// Metro resolves an imported asset to its numeric module id.
declare module '*.db' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.bin' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
