import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

// Skia's modules read CanvasKit when they are imported, so the app is imported after it has loaded.
const BrowserApp = lazy(async () => {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./browser/BrowserApp');
});

registerRootComponent(() => (
  <Suspense>
    <BrowserApp />
  </Suspense>
));
