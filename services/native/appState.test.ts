import { AppState } from 'react-native';

import { appState } from './appState';

function subscribeInForeground() {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appState.onChange(listener);
  return { listener, emitStatus: jest.mocked(AppState.addEventListener).mock.lastCall[1] };
}

test('a trip to the background is reported once in each direction', () => {
  const { listener, emitStatus } = subscribeInForeground();

  for (const status of ['inactive', 'background', 'inactive', 'active']) emitStatus(status);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a system prompt over the app is not reported', () => {
  const { listener, emitStatus } = subscribeInForeground();

  for (const status of ['inactive', 'active']) emitStatus(status);

  expect(listener).not.toHaveBeenCalled();
});

test('an unknown status at launch counts as the foreground', () => {
  AppState.currentState = 'unknown';

  expect(appState.isForeground()).toBe(true);
});
