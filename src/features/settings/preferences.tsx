import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createStore, useStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import type { ColorScheme } from '@/theme';

export type Appearance = 'system' | ColorScheme;

/** Settings of the device, shared by everyone who signs in on it. */
interface Preferences {
  appearance: Appearance;
  isVoiceEnabled: boolean;
}

interface PreferencesState extends Preferences {
  /** Applies `changes` at once, even if they cannot be stored. */
  updatePreferences: (changes: Partial<Preferences>) => void;
  hasSaveFailed: boolean;
}

type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'system', isVoiceEnabled: true }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

const PreferencesContext = createContext<PreferencesState | null>(null);

/** Renders `children` once the stored preferences are read, so that no wrong theme flashes. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [store] = useState(() => createPreferencesStore(storage));
  const preferences = useStore(store);
  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [store]);

  function updatePreferences(changes: Partial<Preferences>): void {
    // With `persist`, `setState` returns the promise of the write.
    Promise.resolve(store.setState(changes)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <PreferencesContext value={{ ...preferences, updatePreferences, hasSaveFailed }}>
      {isLoaded && children}
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesState {
  const preferences = use(PreferencesContext);
  if (preferences === null) {
    throw new Error('usePreferences requires an enclosing PreferencesProvider.');
  }
  return preferences;
}
