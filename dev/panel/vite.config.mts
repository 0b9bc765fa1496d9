import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const repositoryRoot = path.resolve(import.meta.dirname, '../..');

export default defineConfig({
  plugins: [react()],
  resolve: { alias: { '@': repositoryRoot } },
  publicDir: path.join(repositoryRoot, 'assets/images'),
  cacheDir: path.join(repositoryRoot, 'output/vite-cache'),
  // The panel is served on loopback only, where dev/addresses.ts needs no host.
  define: { 'process.env.EXPO_PUBLIC_DEV_HOST': 'undefined' },
  clearScreen: false,
  server: { strictPort: true },
});
