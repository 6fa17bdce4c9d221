import type { InitialState } from '@react-navigation/native';
import { subscribeKey } from 'valtio/utils';
import { createGazetteerSearch } from '../src/adapters/places/gazetteer';
import { getActivePlace } from '../src/state/appState';
import { createStore, type Store } from '../src/state/createStore';
import { createFakeAppServices } from '../test/fakes/fakeAppServices';
import { createSampleServices } from './sampleServices';
import { SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/scenario';

export const SAMPLE_SCENARIO = 'sample';
export const LIVE_SCENARIO = 'live';

export type Launch = { name: string; store: Store; navigationState?: InitialState };

function createScenarioStore(scenario: Scenario): Store {
  const fakes = createFakeAppServices(scenario.services);
  scenario.configure?.(fakes);
  const placeSearch = fakes.placeSearch.isAvailable ? createGazetteerSearch() : fakes.placeSearch;
  const store = createStore({ ...fakes, placeSearch });

  // The scenario's weather follows the user to another place, in that place's local time.
  function moveWeather() {
    fakes.setWeather({ ...scenario.services?.weather, place: getActivePlace(store.state) ?? undefined });
  }
  subscribeKey(store.state, 'places', moveWeather, true);
  return store;
}

/** An unknown `name` opens the sample. */
export async function launchScenario(name: string): Promise<Launch> {
  if (name === LIVE_SCENARIO) {
    // Imported on demand, so that no other scenario loads the notification and location modules.
    const { createLiveServices } = await import('./liveServices');
    return { name, store: createStore(createLiveServices()) };
  }
  const scenario = SCENARIOS.get(name);
  if (!scenario) return { name: SAMPLE_SCENARIO, store: createStore(createSampleServices()) };
  return { name, store: createScenarioStore(scenario), navigationState: scenario.route };
}
