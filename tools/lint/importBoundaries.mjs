import { readdirSync } from 'node:fs';

/** The directories of `src` that each directory of `src` may import, besides itself. */
const ALLOWED_LAYERS = {
  app: ['features', 'ui', 'runtime', 'store', 'i18n', 'services', 'core'],
  features: ['ui', 'runtime', 'store', 'i18n', 'services', 'core'],
  ui: ['runtime', 'store', 'i18n', 'services', 'core'],
  runtime: ['store', 'i18n', 'services', 'core'],
  store: ['services', 'core'],
  i18n: ['services', 'core'],
  native: ['services', 'core'],
  services: ['core'],
  core: [],
};

/** The features that each feature may import. Each names only those above it, so no cycle forms. */
const FEATURE_DEPENDENCIES = {
  link: [],
  map: [],
  measure: [],
  onboarding: [],
  watch: [],
  track: ['map', 'watch'],
  backup: ['track'],
  targets: ['map', 'track', 'watch'],
  gnss: ['measure', 'targets', 'track'],
  observer: ['targets'],
  navigate: ['targets', 'track', 'watch'],
  qibla: ['map', 'observer', 'watch'],
  sky: ['map', 'observer', 'qibla'],
  'camera-overlay': ['map', 'observer', 'sky'],
  compass: ['navigate', 'track', 'watch'],
  'map-screen': ['compass', 'map', 'targets', 'track'],
  incoming: ['compass', 'map', 'track'],
  tools: ['link'],
  trip: ['gnss', 'map', 'sky'],
  settings: ['backup', 'track', 'watch'],
};

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@op-engineering/op-sqlite',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-ble-manager',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nfc-manager',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-restart',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-watch-connectivity',
    'react-native-zeroconf',
  ],
  message: 'Only src/native imports a library that accesses the device.',
};

const NODE_MODULES = { regex: '^node:', message: 'Node modules do not exist on the phone.' };

const REACT_LIBRARIES = {
  regex: '^(react|@react-|@xstate/react|@shopify/)',
  allowTypeImports: true,
  message: 'This layer runs without React and React Native.',
};

const layerZones = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

function createFeatureZone(feature) {
  const features = Object.keys(FEATURE_DEPENDENCIES);
  const precedingFeatures = features.slice(0, features.indexOf(feature));
  const dependencies = FEATURE_DEPENDENCIES[feature];
  if (!dependencies?.every((dependency) => precedingFeatures.includes(dependency))) {
    throw new Error(`FEATURE_DEPENDENCIES must list "${feature}" after each of its dependencies`);
  }
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...dependencies],
    message: `FEATURE_DEPENDENCIES lets ${feature} import: ${dependencies.join(', ') || 'none'}.`,
  };
}

const featureZones = readdirSync(new URL('../../src/features', import.meta.url)).map(
  createFeatureZone,
);

const modelZone = {
  target: './src/features/*/model/**',
  from: ['./src/ui/**', './src/features/*/*.{ts,tsx}', './src/features/*/!(model)/**'],
  message: 'A model imports no screen, component or hook.',
};

const developmentZone = {
  target: './src',
  from: ['./dev', './server', './test', './tools'],
  message: 'src ships to the phone and never imports development or server code.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export const importBoundaryConfigs = [
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, modelZone, developmentZone] },
      ],
      ...restrictImports(NODE_MODULES, DEVICE_LIBRARIES),
    },
  },
  { files: ['src/native/**/*.{ts,tsx}'], rules: restrictImports(NODE_MODULES) },
  {
    files: [
      'src/{core,services,store,i18n,runtime}/**/*.{ts,tsx}',
      'src/features/*/model/**/*.{ts,tsx}',
    ],
    rules: restrictImports(NODE_MODULES, DEVICE_LIBRARIES, REACT_LIBRARIES),
  },
];
