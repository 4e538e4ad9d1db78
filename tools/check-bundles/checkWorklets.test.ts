import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';

import { createAppProgram, inspectWorklets } from './checkWorklets';

const PRELUDE = `
  import { type SharedValue, useDerivedValue, withTiming } from 'react-native-reanimated';
  import { scheduleOnRN } from 'react-native-worklets';
`;

const VALID_SOURCES = {
  'plain data': 'const size = { values: [1] }; useDerivedValue(() => size.values[0]);',
  'a shared value':
    'declare const x: SharedValue<number>; useDerivedValue(() => withTiming(x.get()));',
  'a worklet': `function getOne() { 'worklet'; return 1; } useDerivedValue(() => getOne());`,
  'a scheduled function': 'function onEnd() {} useDerivedValue(() => scheduleOnRN(onEnd));',
};

const INVALID_SOURCES = {
  'getOne although it is not': 'function getOne() {} useDerivedValue(() => getOne());',
  'view although it is not':
    'class View { x = 1 } const view = new View(); useDerivedValue(() => view.x);',
  'props although it is not':
    'const props = { x: 1, onEnd() {} }; useDerivedValue(() => ({ props }));',
  'count although its copy': 'let count = 1; useDerivedValue(() => count);',
  'getOne before its declaration': `function getTwo() { 'worklet'; getOne(); } function getOne() { 'worklet'; }`,
  'LIMIT in a default parameter': `const LIMIT = 1; function getLimit(limit = LIMIT) { 'worklet'; }`,
};

const problemsBySource = new Map();

// One program serves all tests, because loading the libraries' types takes seconds.
beforeAll(() => {
  mkdirSync('output', { recursive: true });
  const directory = mkdtempSync('output/worklets-');
  const sources = Object.values({ ...VALID_SOURCES, ...INVALID_SOURCES });
  const paths = sources.map((_source, index) => `${directory}/${index}.ts`);
  sources.forEach((source, index) => writeFileSync(paths[index], PRELUDE + source));
  const program = createAppProgram(paths);
  rmSync(directory, { recursive: true });
  sources.forEach((source, index) => {
    const file = program.getSourceFile(paths[index]);
    problemsBySource.set(source, inspectWorklets(program.getTypeChecker(), file).problems);
  });
}, 60_000);

test.each(Object.entries(VALID_SOURCES))('accepts a capture of %s', (_name, source) => {
  expect(problemsBySource.get(source)).toEqual([]);
});

test.each(Object.entries(INVALID_SOURCES))('reports "captures %s"', (expected, source) => {
  expect(problemsBySource.get(source)).toEqual([expect.stringContaining(expected)]);
});
