import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { loadEnvFile, ROOT_DIRECTORY } from '../server/dev-config';
import { exportProject } from './expo-cli';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'frontend/dist');
const PLATFORMS = ['ios', 'android'];

async function listBundledSources(platform: string): Promise<string[]> {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`No source map in ${directory}`);
  return (JSON.parse(await readFile(join(directory, mapName), 'utf8')) as { sources: string[] }).sources;
}

loadEnvFile();
if (!process.env.EXPO_PUBLIC_API_URL)
  console.warn('EXPO_PUBLIC_API_URL is not set, so these bundles only verify the build.');

// Hermes ships no bytecode compiler for Linux on Arm. --clear drops cached EXPO_PUBLIC_* values.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await exportProject('frontend', OUTPUT_DIRECTORY, ['--source-maps', '--clear', ...bytecodeArgs]);

for (const platform of PLATFORMS) {
  const sources = await listBundledSources(platform);
  if (!sources.includes('/frontend/index.ts'))
    throw new Error(`The ${platform} source map lacks /frontend/index.ts, so its paths cannot be checked`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
