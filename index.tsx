import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { parseApiUrl } from '@/services/native/apiUrl';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
const services = createNativeServices(apiUrl);

// The app calls `systemUi.hideSplashScreen` once its fonts, theme and first screen are ready.
void SplashScreen.preventAutoHideAsync();

function PhoneApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
