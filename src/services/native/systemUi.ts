import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../services';

export const systemUi: SystemUi = {
  openSettings,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  setBackgroundColor: (color) => void setBackgroundColorAsync(color),
  hideSplashScreen: () => SplashScreen.hide(),
};
