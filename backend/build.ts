import { cp, rm, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import rootPackageJson from '../package.json' with { type: 'json' };
import packageJson from './package.json' with { type: 'json' };

// The domain workspace is TypeScript source, so it is bundled.
const { '@roadtally/domain': _domain, ...dependencies } = packageJson.dependencies;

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
  external: Object.keys(dependencies),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });

// With these two files, `npm install && npm start` works in a copy of dist/.
const { name, version, type } = packageJson;
const { start, pro } = rootPackageJson.scripts;
const scripts = { start: start.replace('backend/dist/', ''), pro: pro.replace('backend/dist/', '') };
await writeFile(
  'dist/package.json',
  JSON.stringify({ name, version, type, private: true, scripts, dependencies }, null, 2),
);
await cp('../.npmrc', 'dist/.npmrc');
