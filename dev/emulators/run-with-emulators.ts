// Usage: tsx run-with-emulators.ts "<command>" [--host <address>] [--real-devices]
// Runs the command while the Auth, Firestore and Functions emulators are up.
import { execSync, spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/addresses';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { CERTIFICATE_PATH, ensureCertificateFile } from '@/dev/mail/certificate';
import firebaseConfig from '@/firebase.json';

const LOCAL_CONFIG_PATH = 'firebase.local.json';

const FIRESTORE_JAVA_OPTIONS = [
  // The optimising compiler costs more CPU time than it saves here.
  '-XX:TieredStopAtLevel=1',
  '-XX:+UseSerialGC',
  // A trigger's event is lost if its reused socket reaches the Functions emulator's idle timeout.
  '-Dhttp.keepAlive=false',
];

function writeEnvFile(filePath: string, variables: Record<string, string>): void {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(filePath, lines.join(''));
}

/** The CLI has no host option: emulators take their bind address from the configuration file. */
function writeLocalConfig(bindAddress: string): void {
  const config = structuredClone(firebaseConfig);
  const { auth, firestore, functions } = config.emulators;
  for (const emulator of [auth, firestore, functions]) emulator.host = bindAddress;
  writeFileSync(LOCAL_CONFIG_PATH, JSON.stringify(config));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    host: { type: 'string', default: LOOPBACK_HOST },
    'real-devices': { type: 'boolean', default: false },
  },
});

writeLocalConfig(values.host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0');
writeEnvFile('functions/.env.local', FUNCTION_PARAMETERS);
writeEnvFile('functions/.secret.local', FUNCTION_SECRETS);
execSync('npm run build --silent --workspace functions', { stdio: 'inherit' });

function startEmulators(): void {
  const firebaseProcess = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${LOCAL_CONFIG_PATH}`,
      '--log-verbosity=QUIET',
      positionals.join(' '),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_PUBLIC_DEV_HOST: values.host,
        EXPO_PUBLIC_REAL_DEVICES: String(values['real-devices']),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        JAVA_TOOL_OPTIONS: FIRESTORE_JAVA_OPTIONS.join(' '),
        METADATA_SERVER_DETECTION: 'none',
        NODE_EXTRA_CA_CERTS: CERTIFICATE_PATH,
      },
    },
  );

  // Ctrl-C reaches the whole process group. Ignoring it here waits for the emulators to stop.
  process.on('SIGINT', () => {});
  firebaseProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  firebaseProcess.on('error', (error) => {
    console.error(
      `Cannot start the Firebase CLI (${error.message}). See the README's prerequisites.`,
    );
    process.exit(1);
  });
}

void ensureCertificateFile().then(startEmulators);
