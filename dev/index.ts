import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

// Skia reads CanvasKit from the global scope when it is imported, so the app is imported after it.
void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri })
  .then(() => import('./preview/Preview'))
  .then(({ Preview }) => registerRootComponent(Preview));
