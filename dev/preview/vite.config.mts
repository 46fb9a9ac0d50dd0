import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const PREVIEW_DIRECTORY = import.meta.dirname;

// Libraries ship browser variants as `.web.*`; the app itself has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated needs the closures that this Babel plugin records. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('x')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: PREVIEW_DIRECTORY,
    cacheDir: join(PREVIEW_DIRECTORY, '../../.cache/vite'),
    plugins: [workletsPlugin, react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
  };
});
