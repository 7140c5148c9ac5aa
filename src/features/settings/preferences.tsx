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
  updatePreferences: (changes: Partial<Preferences>) => void;
}

type PreferencesStore = Mutate<StoreApi<PreferencesState>, [['zustand/persist', unknown]]>;

function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<PreferencesState>()(
    persist(
      (set) => ({
        appearance: 'system',
        isVoiceEnabled: true,
        updatePreferences: (changes) => set(changes),
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}

const PreferencesContext = createContext<PreferencesStore | null>(null);

/** Renders `children` once the stored preferences are read, so that no wrong theme flashes. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [store] = useState(() => createPreferencesStore(storage));
  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [store]);
  return <PreferencesContext value={store}>{isLoaded && children}</PreferencesContext>;
}

export function usePreferences(): PreferencesState {
  const store = use(PreferencesContext);
  if (store === null) throw new Error('usePreferences requires an enclosing PreferencesProvider.');
  return useStore(store);
}
