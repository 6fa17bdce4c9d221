import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/localTime';
import type { Store } from './createStore';
import { advanceClock, restoreState, resumeApp, subscribeToServices } from './lifecycle';

/** Calls `advanceClock` at the start of each minute. Returns the function that stops it. */
function startMinuteTimer(store: Store): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (store.services.clock.getNow().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      void advanceClock(store);
      scheduleTick();
    }, delayMs);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export function useAppLifecycle(store: Store): void {
  useEffect(() => subscribeToServices(store), [store]);
  useEffect(() => startMinuteTimer(store), [store]);
  useEffect(() => {
    // A launch for the background task must not read the location or contact the store.
    void (AppState.currentState === 'background' ? restoreState(store) : resumeApp(store));
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void resumeApp(store);
    });
    return () => subscription.remove();
  }, [store]);
}
