import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

import { requireVariables } from '../src/config/required-variables';

const repositoryRoot = path.resolve(import.meta.dirname, '..');

const LIBRARY_CHUNKS = [
  { name: 'firebase', test: /node_modules[\\/]@?firebase/ },
  { name: 'libraries', test: /node_modules/ },
];

export default defineConfig(({ mode }) => {
  const environment = loadEnv(mode, repositoryRoot, 'EXPO_PUBLIC_');
  const variables = requireVariables({
    EXPO_PUBLIC_FIREBASE_API_KEY: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const replacements = Object.entries(variables).map(([name, value]) => [
    `process.env.${name}`,
    JSON.stringify(value),
  ]);

  return {
    plugins: [react()],
    resolve: { alias: { '@': repositoryRoot } },
    define: Object.fromEntries(replacements),
    build: {
      chunkSizeWarningLimit: 800,
      // Libraries change less often than the panel, so browsers keep them cached across releases.
      rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } },
    },
  };
});
