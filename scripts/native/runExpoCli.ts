import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_PRODUCTION_ENVIRONMENT } from './sampleEnvironment';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');

/** Metro's cache is in TMPDIR and holds inlined EXPO_PUBLIC_* values. The sample values must not reach a real build. */
const TEMPORARY_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'tmp');

/** Runs an installed Expo command offline, for a production configuration. Returns its standard output. */
export function runExpoCli(command: 'expo' | 'expo-modules-autolinking', commandArguments: string[]): string {
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      ...SAMPLE_PRODUCTION_ENVIRONMENT,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      TMPDIR: TEMPORARY_DIRECTORY,
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
