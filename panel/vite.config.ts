import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const repositoryRoot = path.resolve(import.meta.dirname, '..');

/** The variables that src/config/firebase-options.ts reads. */
const VARIABLE_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

/** Libraries change less often than the panel, so browsers keep them cached across releases. */
const LIBRARY_CHUNKS = [
  { name: 'firebase', test: /node_modules[\\/]@?firebase/ },
  { name: 'libraries', test: /node_modules/ },
];

/** Fails the build, so that a panel that cannot start is never deployed. */
function buildVariableReplacements(mode: string): Record<string, string> {
  const environment = loadEnv(mode, repositoryRoot, VARIABLE_NAMES);
  const missingNames = VARIABLE_NAMES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(', ')} in the repository's .env. See .env.example.`);
  }
  return Object.fromEntries(
    VARIABLE_NAMES.map((name) => [`process.env.${name}`, JSON.stringify(environment[name])]),
  );
}

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  resolve: { alias: { '@': repositoryRoot } },
  define: buildVariableReplacements(mode),
  build: {
    chunkSizeWarningLimit: 800,
    rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } },
  },
}));
