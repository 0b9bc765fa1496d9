import { execSync } from 'node:child_process';

/** Returns the standard output of command, and throws if it fails. */
export function runCommand(command: string, variables: Record<string, string> = {}): string {
  return execSync(command, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}
