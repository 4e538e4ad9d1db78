import { findSettingProblems, parseRootProperties } from './checkGradleSettings';

const PROPERTIES = parseRootProperties(`ext {
  compileSdkVersion = 37
  minSdkVersion = 29
  ndkVersion = "28.2"
  minSdk = minSdkVersion
}`);
const COMPILE_SDK = `compileSdk safeExtGet('compileSdkVersion', 34)\n`;

test.each([
  ['a lookup with a default', COMPILE_SDK],
  ['a member of ext', 'compileSdkVersion rootProject.ext.compileSdkVersion'],
  ['an alias of the root', `${COMPILE_SDK}minSdk = safeExtGet("minSdk", 24) as Int`],
  ['a local variable', `${COMPILE_SDK}val version = find("ndkVersion")\nndkVersion = version`],
  ['an ndk block', `${COMPILE_SDK}ndk {`],
])('accepts %s', (_name, script) => {
  expect(findSettingProblems(script, PROPERTIES)).toEqual([]);
});

test.each([
  ['a property that the root lacks', 'compileSdk safeExtGet("compileSdk", 34)', /^compileSdk/],
  ['a literal', 'compileSdkVersion 35', /received 35/],
  ['a missing compileSdk', '', /not set/],
  ['C++ without an NDK version', `${COMPILE_SDK}externalNativeBuild {`, /^ndk/],
])('reports %s', (_name, script, expected) => {
  expect(findSettingProblems(script, PROPERTIES)).toEqual([expect.stringMatching(expected)]);
});
