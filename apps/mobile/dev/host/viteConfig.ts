import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// The `.web.*` extensions select the libraries' own browser files. This project has none.
const extensions = [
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

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('../browser', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  };
}
