import { createContext, use } from 'react';
import { useSnapshot } from 'valtio';
import type { AppState } from './appState';
import type { Store } from './createStore';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}

/** The component renders again only when a field that it has read changes. */
export function useAppState(): AppState {
  // Every object field is a valtio `ref`, so the snapshot holds the original values and not read-only copies.
  return useSnapshot(useStore().state) as AppState;
}
