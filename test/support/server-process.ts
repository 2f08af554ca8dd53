import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Config } from '@roadtally/backend/config';

import { ROOT_DIRECTORY } from '../../dev/server/dev-config';

/** Starts the production entry point in a child process and waits until it listens. */
export async function startServerProcess(config: Config, nodeArguments = ['--import', 'tsx', 'backend/src/main.ts']) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...config, PORT: String(config.PORT) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code} before listening`)));
  });

  return {
    port,
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    /** Sends `signal` and resolves with the exit code. */
    stop: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exitCode;
    },
  };
}
