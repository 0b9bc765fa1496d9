import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Bundle } from '@/scripts/release/release-rules';
import { runCommand } from '@/scripts/release/run-command';

const OUTPUT_DIRECTORY = 'output/release';

/** Metro caches inlined settings here. In a shared cache, the placeholders could reach a release. */
const TEMPORARY_DIRECTORY = path.join(tmpdir(), 'spirolume-release-check');

const BUILD_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://placeholder.example',
  TMPDIR: TEMPORARY_DIRECTORY,
  TEMP: TEMPORARY_DIRECTORY,
};

/** The Hermes compiler has no build for Arm Linux. */
const BYTECODE_OPTION =
  process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

const BUILD_COMMANDS = [
  `expo export --platform ios --platform android --source-maps ${BYTECODE_OPTION} --output-dir ${OUTPUT_DIRECTORY}/app`,
  `npm run build --workspace panel -- --sourcemap --emptyOutDir --outDir ../${OUTPUT_DIRECTORY}/panel`,
  `npm run build --workspace functions -- --sourcemap --outfile=../${OUTPUT_DIRECTORY}/functions/index.js`,
];

/** Metro writes a source as "/" and its repository path. Vite and esbuild write it relative to the map. */
function getRepositoryPath(mapPath: string, source: string): string {
  if (source.startsWith('/')) return source.slice(1);
  return path.join(path.dirname(mapPath), source).replaceAll(path.sep, '/');
}

function readBundle(mapPath: string): Bundle {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const filePath = mapPath.replace(/\.map$/, '');
  return {
    filePath,
    content: readFileSync(filePath),
    sourcePaths: sources.map((source) => getRepositoryPath(mapPath, source)),
  };
}

/** Builds the production entries of both phone platforms, the panel and the functions. */
export function buildBundles(): Bundle[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  for (const command of BUILD_COMMANDS) {
    console.log(command);
    runCommand(command, BUILD_VARIABLES);
  }
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .sort()
    .map((fileName) => readBundle(path.join(OUTPUT_DIRECTORY, fileName)));
}
