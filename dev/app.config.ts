import { join } from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // `_internal` records plugins as already applied, which would make Expo skip them here.
  const { _internal, ...phoneConfig } = getConfig(join(projectRoot, '../frontend')).exp;
  return {
    ...phoneConfig,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single', favicon: '../frontend/assets/splash-icon.png' },
  };
}
