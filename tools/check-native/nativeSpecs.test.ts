import { parseNativeSpec } from './nativeSpecs';

test.each([
  ['NativeNfc.ts', ['android', 'ios']],
  ['NativeNfcAndroid.ts', ['android']],
  ['NativeNfcIOS.ts', ['ios']],
])('requires an implementation of %s on %j', (path, expected) => {
  const text = "TurboModuleRegistry.get<Spec>('ToolkitNfc')";
  expect(parseNativeSpec({ path, text }).platforms).toEqual(expected);
});

test('rejects getEnforcing in a single-platform module', () => {
  const text = "TurboModuleRegistry.getEnforcing<Spec>('ToolkitNfc')";
  expect(() => parseNativeSpec({ path: 'NativeNfcAndroid.ts', text })).toThrow(
    'must use TurboModuleRegistry.get',
  );
});

test('omits the excluded platform of a component', () => {
  const text = "codegenNativeComponent<Props>('ArView', { excludedPlatforms: ['iOS'] })";
  expect(parseNativeSpec({ path: 'ArViewNativeComponent.ts', text }).platforms).toEqual([
    'android',
  ]);
});
