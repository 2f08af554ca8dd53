import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type Config, readConfig } from '@roadtally/backend/config';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

export const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/roadtally_dev',
  PORT: '4000',
  MEDIA_DIR: join(ROOT_DIRECTORY, '.data/media'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Roadtally <no-reply@roadtally.test>',
};

/** Adds the optional .env file to the environment. Existing variables take precedence. */
export function loadEnvFile(): void {
  const path = join(ROOT_DIRECTORY, '.env');
  if (existsSync(path)) process.loadEnvFile(path);
}

export function readDevConfig(): Config {
  loadEnvFile();
  return readConfig({ ...DEFAULT_SETTINGS, ...process.env });
}
