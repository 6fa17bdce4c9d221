import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { defineBackgroundRefreshTask } from './src/adapters/native/backgroundScheduler';
import { createNativeServices } from './src/adapters/native/createNativeServices';
import { createStore } from './src/state/createStore';
import { runBackgroundRefresh } from './src/state/runBackgroundRefresh';

// The UI and the background task can run in the same JavaScript runtime, so they share one store.
const store = createStore(createNativeServices());

function Root() {
  return createElement(App, { store });
}

// `App` hides the splash screen once it can draw its first screen.
void preventAutoHideAsync();
defineBackgroundRefreshTask(() => runBackgroundRefresh(store));
registerRootComponent(Root);
