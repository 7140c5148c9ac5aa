import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PreferencesProvider } from '@/features/settings/preferences';
import { useServices } from '@/services/ServicesContext';
import { fontAssets } from '@/theme';

import { AppearanceProvider } from './AppearanceProvider';

/** Provides what every screen needs, signed in or not: gestures, insets, fonts and the theme. */
export function DeviceProviders({ children }: PropsWithChildren): ReactNode {
  const { SafeAreaProvider } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PreferencesProvider>
          <AppearanceProvider>{(areFontsLoaded || fontError) && children}</AppearanceProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
