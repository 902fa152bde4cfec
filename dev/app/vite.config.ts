import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const SOURCE = ['.tsx', '.ts', '.mjs', '.js'];

// React Native's libraries keep their browser code in `.web` files, and some
// publish JSX in `.js` files.
const extensions = [...SOURCE.map(end => `.web${end}`), ...SOURCE, '.json'];
const bundling = {
  moduleTypes: { '.js': 'jsx' as const },
  // Skia asks for this only to draw bundled images, and the chart has none.
  external: ['react-native/Libraries/Image/AssetRegistry'],
};

// Without its Babel plugin, Reanimated silently animates nothing.
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /KnotyardApp\/src\//, code: 'react-native-reanimated' },
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [react(), worklets],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...bundling,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: { rolldownOptions: bundling, chunkSizeWarningLimit: 4000 },
  };
});
