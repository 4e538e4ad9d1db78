import { findIosProblems } from './checkIosSpecs';
import { parseNativeSpec } from './nativeSpecs';

const SPEC = { kind: 'module', fileName: 'NativeBarometer', registeredName: 'ToolkitBarometer' };
const PROVIDERS = { modulesProvider: { ToolkitBarometer: 'BarometerModule' } };
const HEADER_TEXT = `
@protocol NativeBarometerSpec <RCTBridgeModule, RCTTurboModule>
- (void)startUpdates:(double)intervalMs
               limit:(double)limit;
@end
@interface NativeBarometerSpecBase : NSObject
- (void)emitOnSample:(NSDictionary *)value;
@end`;
const MODULE_TEXT = `
@interface BarometerModule : NativeBarometerSpecBase <NativeBarometerSpec>
@end
@implementation BarometerModule
+ (NSString *)moduleName { return @"ToolkitBarometer"; }
- (Module)getTurboModule:(Params)params { return std::make_shared<NativeBarometerSpecJSI>(params); }
- (void)startUpdates:(double)periodMs limit:(double)limit { [self emitOnSample:@{}]; }
@end`;

function findModuleProblems(text, providers = PROVIDERS) {
  return findIosProblems(SPEC, HEADER_TEXT, providers, [{ path: 'BarometerModule.mm', text }]);
}

test('accepts a complete, registered module', () => {
  expect(findModuleProblems(MODULE_TEXT)).toEqual([]);
});

test('reports a wrong selector', () => {
  expect(findModuleProblems(MODULE_TEXT.replace('limit:', 'maximum:'))).toEqual([
    'BarometerModule.mm does not implement (void)startUpdates:(double)limit:(double)',
  ]);
});

test('reports an event that is never emitted', () => {
  expect(findModuleProblems(MODULE_TEXT.replace('emitOnSample', 'print'))).toEqual([
    'BarometerModule.mm never uses emitOnSample',
  ]);
});

test('accepts that an event of Android is never emitted', () => {
  const spec = parseNativeSpec({
    path: 'NativeBarometer.ts',
    text: `/** @platform android */ readonly onSample; TurboModuleRegistry.get<Spec>('ToolkitBarometer')`,
  });
  const file = { path: 'BarometerModule.mm', text: MODULE_TEXT.replace('emitOnSample', 'print') };

  expect(findIosProblems(spec, HEADER_TEXT, PROVIDERS, [file])).toEqual([]);
});

test('reports an unregistered module', () => {
  expect(findModuleProblems(MODULE_TEXT, {})).toEqual([
    'codegenConfig.ios.modulesProvider in package.json lacks ToolkitBarometer',
  ]);
});
