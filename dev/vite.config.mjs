import { defineConfig, transformWithOxc } from 'vite';

// Libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [jsxInJsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
    },
  },
}));
