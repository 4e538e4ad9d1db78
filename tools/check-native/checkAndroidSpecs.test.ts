import { findAndroidProblems } from './checkAndroidSpecs';

const JAVA_TEXT = `
  protected final void emitOnSample(ReadableMap value) {
    eventEmitterCallback.invoke("onSample", value);
  }
  public abstract void startUpdates(double intervalMs, @Nullable String label);
`;
const MODULE_TEXT = `class BarometerModule(context: Context) : NativeBarometerSpec(context) {
    override fun startUpdates(
        intervalMs: Double,
        label: String?,
    ) = emitOnSample(sample)
}`;
const PACKAGE_TEXT = 'NativeBarometerSpec.NAME to ::BarometerModule';

function findModuleProblems(moduleText, packageText = PACKAGE_TEXT) {
  return findAndroidProblems({ kind: 'module', fileName: 'NativeBarometer' }, JAVA_TEXT, [
    { path: 'BarometerModule.kt', text: moduleText },
    { path: 'ToolkitPackage.kt', text: packageText },
  ]);
}

test('accepts a complete, registered module', () => {
  expect(findModuleProblems(MODULE_TEXT)).toEqual([]);
});

test('reports a spec without an implementation', () => {
  expect(findModuleProblems('')).toEqual(['No Kotlin class implements NativeBarometerSpec']);
});

test('reports a wrong parameter type', () => {
  expect(findModuleProblems(MODULE_TEXT.replace('Double', 'Int'))).toEqual([
    'BarometerModule.kt does not override startUpdates(Double, String?)',
  ]);
});

test('reports an event that is never emitted', () => {
  expect(findModuleProblems(MODULE_TEXT.replace('emitOnSample', 'print'))).toEqual([
    'BarometerModule.kt never calls emitOnSample',
  ]);
});

test('reports an unregistered module', () => {
  expect(findModuleProblems(MODULE_TEXT, '')).toEqual([
    `ToolkitPackage.kt lacks "${PACKAGE_TEXT}"`,
  ]);
});

test('substitutes the view class for the type parameter of a component', () => {
  const problems = findAndroidProblems(
    { kind: 'component', registeredName: 'ArView' },
    '  void setIsActive(T view, boolean value);',
    [
      { path: 'ArViewManager.kt', text: 'class ArViewManager : ArViewManagerInterface<ArSurface>' },
      { path: 'ToolkitPackage.kt', text: 'listOf(ArViewManager())' },
    ],
  );
  expect(problems).toEqual(['ArViewManager.kt does not override setIsActive(ArSurface, Boolean)']);
});
