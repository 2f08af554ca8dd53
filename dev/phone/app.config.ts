import { join } from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `_internal` records plugins as already applied, which would make Expo skip them here.
  const { _internal, ...phoneConfig } = getConfig(join(projectRoot, '../../frontend')).exp;
  // Asset paths are relative to the project, which lies one directory deeper than frontend.
  return JSON.parse(JSON.stringify(phoneConfig).replaceAll('"../frontend/', '"../../frontend/')) as ExpoConfig;
}
