import { createContext, use } from 'react';
import type { AppState } from './appState';
import type { Store } from './createStore';

export const StoreContext = createContext<Store | null>(null);
export const AppStateContext = createContext<AppState | null>(null);

/** For actions and services. A component reads the state through `useAppState`. */
export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}

export function useAppState(): AppState {
  const state = use(AppStateContext);
  if (!state) throw new Error('useAppState requires a StateProvider');
  return state;
}
