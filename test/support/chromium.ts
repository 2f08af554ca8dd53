import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { exitOnStartupError, StartupError } from '@roadtally/backend/config';

import { loadEnvFile } from '../../dev/server/dev-config';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions() {
  loadEnvFile();
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => PATH.split(delimiter).map((directory) => join(directory, name)));
  const executablePath = candidates.find((path) => existsSync(path));
  if (executablePath === undefined)
    exitOnStartupError(new StartupError('Chromium was not found: install it or set CHROMIUM_PATH to its executable.'));
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}
