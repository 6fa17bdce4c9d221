import './setUpRenderedTest';
import { act, fireEvent, isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { createStore } from '../../src/state/createStore';

/** Lets pending promises, valtio's notifications and the renders that they cause complete. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Launches the app. Call it again with the same `services` for a restart. */
export async function renderApp(services, initialNavigationState?) {
  const store = createStore(services);
  await render(<App store={store} initialNavigationState={initialNavigationState} />);
  await flushUpdates();
  return store;
}

export async function restartApp(services) {
  await screen.unmount();
  return renderApp(services);
}

export async function pressControl(name, role = /^(button|radio|switch|tab|link)$/) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeSearchText(text) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await flushUpdates();
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function returnToForeground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.findLast(([type]) => type === 'change');
  await act(() => listener('active'));
  await flushUpdates();
}

export async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(
    (element) => element.props.refreshControl && !isHiddenFromAccessibility(element),
  );
  await act(() => scrollView.props.refreshControl.props.onRefresh());
  await flushUpdates();
}
