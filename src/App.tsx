import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { StateProvider } from './state/StateProvider';
import { StoreContext, useAppState } from './state/StoreContext';
import type { Store } from './state/createStore';
import { useAppLifecycle } from './state/useAppLifecycle';
import { PaletteContext } from './theme/PaletteContext';
import { DARK_PALETTE, LIGHT_PALETTE } from './theme/colors';
import { FONT_ASSETS } from './theme/fonts';

/** Keeps the splash screen until the stored records and the fonts are loaded, so that the first frame has the advice. */
function LoadingGate({ children }: { children: ReactNode }) {
  const { isLoaded } = useAppState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isLoaded && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady ? children : null;
}

type AppProps = { store: Store; initialNavigationState?: InitialState };

export function App({ store, initialNavigationState }: AppProps) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  useAppLifecycle(store);
  return (
    <StoreContext value={store}>
      <I18nextProvider i18n={store.i18n}>
        <PaletteContext value={palette}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <StateProvider>
              <LoadingGate>
                <ErrorBoundary>
                  <RootNavigator initialState={initialNavigationState} />
                </ErrorBoundary>
              </LoadingGate>
            </StateProvider>
          </SafeAreaProvider>
        </PaletteContext>
      </I18nextProvider>
    </StoreContext>
  );
}
