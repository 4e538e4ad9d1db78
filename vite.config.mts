import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their browser code as `.web.*` files. The project has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Skia requires this only for a numeric Metro asset, which Vite never produces. */
const UNUSED_MODULES = ['react-native/Libraries/Image/AssetRegistry'];

const LOOPBACK_ADDRESS = '127.0.0.1';

/** With it, the preview searches through the real client, which the dev server forwards. */
const { GEOCODER_URL } = process.env;
/** With it, the dev server is the preview's tile server, from the PMTiles archives in this directory. */
const { MAP_ARCHIVE_DIRECTORY } = process.env;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Babel is slow, so it runs only on the project files that can contain a worklet. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /'worklet'|react-native-(gesture-handler|reanimated|worklets)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

function createTileServerPlugin(): Plugin {
  return {
    name: 'tile-server',
    async configureServer({ middlewares }) {
      if (MAP_ARCHIVE_DIRECTORY) {
        // A static import would make Vite bundle these modules with its configuration.
        const { openArchiveDirectory, serveTile } = requireTypeScript(
          './tools/map/archiveTiles.ts',
          import.meta.url,
        );
        const readers = await openArchiveDirectory(MAP_ARCHIVE_DIRECTORY);
        middlewares.use(
          '/tiles',
          ({ url = '' }, response, next) => void serveTile(readers, url, response).catch(next),
        );
      }
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev'),
  appType: 'mpa',
  plugins: [createWorkletsPlugin(), createTileServerPlugin(), react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: { external: UNUSED_MODULES, resolve: { extensions: EXTENSIONS } },
  },
  envPrefix: ['GEOCODER_URL', 'MAP_ARCHIVE_DIRECTORY'],
  server: { host: LOOPBACK_ADDRESS, proxy: GEOCODER_URL ? { '/geocode/': GEOCODER_URL } : {} },
  preview: { host: LOOPBACK_ADDRESS },
  // Only the Chromium tests use a build, so it favours build time and readable stack traces.
  build: {
    outDir: resolvePath('output/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      external: UNUSED_MODULES,
      input: [resolvePath('dev/index.html'), resolvePath('dev/phone.html')],
    },
  },
}));
