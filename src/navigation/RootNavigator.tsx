import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { LimitsStep } from '../screens/firstRun/LimitsStep';
import { LocationStep } from '../screens/firstRun/LocationStep';
import { ModeStep } from '../screens/firstRun/ModeStep';
import { PlaceSearchScreen } from '../screens/placeSearch/PlaceSearchScreen';
import { useAppState, useStore } from '../state/StoreContext';
import { isFirstRunComplete } from '../state/appState';
import { updateState } from '../state/createStore';
import { usePalette } from '../theme/PaletteContext';
import { LIGHT_PALETTE, type Palette } from '../theme/colors';
import { TabNavigator } from './TabNavigator';
import { getDayRoute, type RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme(palette: Palette) {
  const { accent: primary, background, surface: card, text, border } = palette;
  const colors = { ...DefaultTheme.colors, primary, background, card, text, border };
  return { ...DefaultTheme, dark: palette !== LIGHT_PALETTE, colors };
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const store = useStore();
  const { places, settings, requestedDate } = useAppState();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const navigation = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const isSetUp = isFirstRunComplete({ places, settings });

  useEffect(() => {
    if (!isReady || requestedDate === null) return;
    if (isSetUp) navigation.navigate('Tabs', getDayRoute(requestedDate), { pop: true });
    updateState(store, { requestedDate: null });
  }, [isReady, isSetUp, navigation, requestedDate, store]);

  return (
    <NavigationContainer ref={navigation} theme={theme} initialState={initialState} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSetUp ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Availability" component={AvailabilityScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="FirstRunLimits" component={LimitsStep} />
            <Stack.Screen name="FirstRunMode" component={ModeStep} />
            <Stack.Screen name="FirstRunLocation" component={LocationStep} />
          </>
        )}
        <Stack.Screen name="PlaceSearch" navigationKey={isSetUp ? 'main' : 'firstRun'} component={PlaceSearchScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
