import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from '../server/dev-config';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Environment = Record<string, string | undefined>;

export function spawnExpo(
  project: string,
  args: string[],
  environment: Environment = {},
  stdout: 'inherit' | 'ignore' = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: join(ROOT_DIRECTORY, project),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', stdout, 'inherit'],
  });
}

/** Runs `expo export` in `project` and prints only its errors. */
export async function exportProject(
  project: string,
  outputDirectory: string,
  args: string[],
  environment?: Environment,
): Promise<void> {
  const expo = spawnExpo(
    project,
    ['export', '--output-dir', outputDirectory, ...args],
    { NODE_ENV: 'production', ...environment },
    'ignore',
  );
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo export in ${project} exited with code ${expo.exitCode}`);
}

/** Exports the browser preview and returns its directory. */
export async function exportPreview(): Promise<string> {
  const outputDirectory = join(ROOT_DIRECTORY, 'dev/dist');
  await exportProject('dev', outputDirectory, ['--platform', 'web']);
  return outputDirectory;
}
