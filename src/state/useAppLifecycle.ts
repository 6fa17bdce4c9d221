import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/localTime';
import type { Store } from './createStore';
import { advanceClock, resumeApp, startApp } from './lifecycle';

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
  useEffect(() => startApp(store), [store]);
  useEffect(() => startMinuteTimer(store), [store]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void resumeApp(store);
    });
    return () => subscription.remove();
  }, [store]);
}
