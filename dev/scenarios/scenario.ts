// Scenarios are plain data without React Native imports: the dev menu, the screenshot script and the tests all read them.
import type { InitialState } from '@react-navigation/native';
import type { RootStackParams, TabParams } from '../../src/navigation/routes';
import type { FakeAppServices } from '../../test/fakes/fakeAppServices';
import type { FakeServicesOptions } from '../../test/fakes/fakeServices';

/** `press` is a control's accessible name, `type` is text for the search field, and `hourIndex` is a timeline column. */
export type Step = { press: string } | { type: string } | { hourIndex: number };

export type Scenario = {
  services?: FakeServicesOptions;
  configure?: (services: FakeAppServices) => void;
  route?: InitialState;
  /** What the user does after the launch to reach the state. */
  steps?: Step[];
  /** Text that only this state shows. */
  expectedText: string;
};

export type Scenarios = Record<string, Scenario>;

export function buildStackRoute(...names: (keyof RootStackParams)[]): InitialState {
  return { routes: names.map((name) => ({ name })) };
}

export function buildTabRoute(name: keyof TabParams, state?: InitialState): InitialState {
  return { routes: [{ name: 'Tabs', state: { routes: [{ name, state }] } }] };
}

export function buildDayRoute(date: string): InitialState {
  return buildTabRoute('Days', { routes: [{ name: 'DayList' }, { name: 'DayDetail', params: { date } }] });
}

export function simulateNetworkFailure(services: FakeAppServices): void {
  services.failAllProviders({ type: 'network' });
}

/** The requests stay pending until the providers' timeouts. */
export function stallProviders(services: FakeAppServices): void {
  services.failAllProviders({ type: 'no_answer' });
}

/** MET Norway answers instead. */
export function failPrimaryProvider(services: FakeAppServices): void {
  services.weatherService.setFault('weatherApi', { type: 'response', status: 503, body: '' });
}

export function denyLocation(services: FakeAppServices): void {
  services.location.isPermitted = false;
}

export function describeSteps({ steps = [] }: Scenario): string {
  const descriptions = steps.map((step) => {
    if ('press' in step) return `tap “${step.press}”`;
    return 'type' in step ? `type “${step.type}”` : 'tap an hour';
  });
  return descriptions.length > 0 ? `Then ${descriptions.join(', ')}` : '';
}
