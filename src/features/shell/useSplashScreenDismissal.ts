import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Hides the splash screen once the calling component, a possible first screen, has mounted. */
export function useSplashScreenDismissal(): void {
  const { systemUi } = useServices();
  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);
}
