import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkEvaluation } from './checkEvaluation';

const REGISTRATION = `globalThis.RN$AppRegistry = { getAppKeys: () => ['OfflineNavigation'] };`;
const ANDROID_CALL = 'nativeModuleProxy.ToolkitDisplay.getVerticalPxPerInch().toFixed();';

jest.setTimeout(60_000);

function evaluateCode(platform, code, modules = []) {
  const directory = mkdtempSync(join(tmpdir(), 'evaluation-'));
  const path = join(directory, 'bundle.js');
  writeFileSync(path, code);
  return checkEvaluation({ platform, path, modules }, []).finally(() =>
    rmSync(directory, { recursive: true }),
  );
}

test('accepts a call that the spec declares', async () => {
  await expect(evaluateCode('android', REGISTRATION + ANDROID_CALL)).resolves.toContain('index.js');
});

test.each([
  ['a module of the other platform', ANDROID_CALL, 'getVerticalPxPerInch'],
  ['an undeclared method', 'nativeModuleProxy.ToolkitDisplayPanel.getSize();', 'not a function'],
  ['an extra argument', 'nativeModuleProxy.ToolkitDisplayPanel.getNativeScale(1);', 'received 1'],
  ['a logged error', `console.error('No sensor');`, 'No sensor'],
])('rejects %s', async (_name, code, expected) => {
  await expect(evaluateCode('ios', REGISTRATION + code)).rejects.toThrow(expected);
});

test('rejects a bundle that registers no app', async () => {
  await expect(evaluateCode('ios', '')).rejects.toThrow('must register');
});

test('evaluates an app module that index.js does not load', async () => {
  const code = REGISTRATION + 'globalThis.__r = (id) => { throw new Error(`Module ${id}`); };';
  const modules = [{ path: 'src/Screen.tsx', code: '__d(function () {\n},7,[]);' }];

  await expect(evaluateCode('ios', code, modules)).rejects.toThrow('Module 7');
});
