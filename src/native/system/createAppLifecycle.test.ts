import { createIosAppLifecycle } from './createAppLifecycle';

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('reports the iOS states %j as the changes %j', (states, expected) => {
  const appState = {
    currentState: 'active',
    addEventListener: (_type, listener) => states.forEach(listener),
  };
  const changes = [];
  createIosAppLifecycle(appState).subscribeToForeground((isForeground) =>
    changes.push(isForeground),
  );
  expect(changes).toEqual(expected);
});
