import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    'reader-process': 'src/extraction/reader-process.ts',
    'set-pro': 'src/commands/set-pro.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@roadtally/')),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
