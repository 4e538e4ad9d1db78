import { findForbiddenModules } from './checkBundle';

test.each([
  'dev/fakeGeocoder.ts',
  'src/core/math/angles.test.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
])('forbids %s', (path) => {
  expect(findForbiddenModules([path])).toEqual([path]);
});

test.each(['src/app/App.tsx', 'node_modules/xstate/dev/index.js'])('allows %s', (path) => {
  expect(findForbiddenModules([path])).toEqual([]);
});
