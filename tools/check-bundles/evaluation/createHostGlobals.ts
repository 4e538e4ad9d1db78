/** Accepts every property read, call and construction. It replaces a binding that has no spec. */
function createNullObject(properties: Record<PropertyKey, unknown> = {}): unknown {
  const fixedProperties: Record<PropertyKey, unknown> = {
    then: undefined,
    [Symbol.iterator]: () => [].values(),
    [Symbol.toPrimitive]: () => '',
    ...properties,
  };
  return new Proxy(function () {}, {
    get: (_target, name) => (name in fixedProperties ? fixedProperties[name] : createNullObject()),
    apply: () => createNullObject(),
    construct: () => createNullObject() as object,
  });
}

/** The globals that C++ defines through JSI. Timers never fire. */
const JSI_BINDING_NAMES = [
  'clearInterval',
  'clearTimeout',
  'setInterval',
  'setTimeout',
  'cancelAnimationFrame',
  'requestAnimationFrame',
  'nativeFabricUIManager',
  'RN$registerCallableModule',
  '__OPSQLiteProxy',
  '__reanimatedModuleProxy',
  '__workletsModuleProxy',
  'NitroModulesProxy',
  'SkiaApi',
];

/** Modules of the legacy architecture, which have no spec. */
const LEGACY_MODULE_NAMES = ['RNZeroconf'];

function createNullObjects(names: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(names.map((name) => [name, createNullObject()]));
}

/** What Hermes and React Native define before they evaluate a bundle. */
export function createHostGlobals(
  nativeModules: Record<string, unknown>,
  onError: (...values: unknown[]) => void,
): Record<string, unknown> {
  return {
    ...createNullObjects(JSI_BINDING_NAMES),
    // Without it, React Native installs a `Promise` whose unhandled rejections Node does not see.
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$handleException: (error: unknown) => {
      onError(error);
      return true;
    },
    nativeModuleProxy: { ...createNullObjects(LEGACY_MODULE_NAMES), ...nativeModules },
    console: { ...createNullObjects(['debug', 'info', 'log', 'warn']), error: onError },
    queueMicrotask,
    TextDecoder,
    TextEncoder,
  };
}
