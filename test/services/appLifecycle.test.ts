import { AppState } from 'react-native';

import { createAppLifecycle } from '@/services/appLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s is reported as isActive %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  createAppLifecycle().addStateListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});
