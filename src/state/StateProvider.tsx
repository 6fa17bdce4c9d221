import { useCallback, useDeferredValue, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { snapshot, subscribe } from 'valtio';
import { FormatterContext } from '../i18n/FormatterContext';
import { createFormatter } from '../i18n/formatter';
import { AppStateContext, useAppState, useStore } from './StoreContext';
import { getActivePlace, type AppState } from './appState';

/** Provides `state` and the formatter that derives from it. */
function SnapshotProvider({ state, children }: { state: AppState; children: ReactNode }) {
  const { t } = useTranslation();
  const { settings, locale, nowMs } = state;
  const { tempUnit, rainUnit, windUnit } = settings;
  const timeZone = getActivePlace(state)?.tz ?? locale.timeZone;
  const formatter = useMemo(
    () => createFormatter({ t, units: { tempUnit, rainUnit, windUnit }, locale, timeZone, nowMs }),
    [t, tempUnit, rainUnit, windUnit, locale, timeZone, nowMs],
  );
  return (
    <AppStateContext value={state}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </AppStateContext>
  );
}

export function StateProvider({ children }: { children: ReactNode }) {
  const { state } = useStore();
  const subscribeToState = useCallback((listener: () => void) => subscribe(state, listener), [state]);
  // Every object field is a valtio `ref`, so the snapshot holds the original values and not read-only copies.
  const currentState = useSyncExternalStore(subscribeToState, () => snapshot(state) as AppState);
  return <SnapshotProvider state={currentState}>{children}</SnapshotProvider>;
}

/** While hidden, `children` mount and update in interruptible renders, which do not delay the visible screen. */
export function DeferredWhileHidden({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const currentState = useAppState();
  const deferredState = useDeferredValue<AppState | null>(currentState, null);
  const state = isVisible ? currentState : deferredState;
  return state && <SnapshotProvider state={state}>{children}</SnapshotProvider>;
}
