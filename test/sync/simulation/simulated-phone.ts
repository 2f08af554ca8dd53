import type { Change } from '@roadtally/domain/sync/protocol';

import type { Store } from '@/db/store';

import { openTestConnection, openTestStore } from '../../support/test-phone';
import { logCommittedVersions } from './version-log';

/** One run of the app. After `remainingStatementCount` statements it is killed, and every statement fails. */
async function startApp(getNow: () => Date, history: Change[], fileContent?: Uint8Array) {
  const connection = await openTestConnection(fileContent);
  const state = { remainingStatementCount: Infinity, isKilled: false };
  const execute: typeof connection.execute = async (sql, params) => {
    state.isKilled ||= state.remainingStatementCount === 0;
    if (state.isKilled) throw new Error('The app was killed');
    state.remainingStatementCount -= 1;
    return connection.execute(sql, params);
  };
  const store = await openTestStore({ connection: { ...connection, execute }, getNow });
  return { connection, state, store: logCommittedVersions(store, history) };
}

/** The real store on SQLite, with a settable clock offset and kills between any two statements. */
export async function createSimulatedPhone(getTrueTime: () => number, history: Change[]) {
  const settings = { isOffline: false, clockOffsetMs: 0 };
  const getNow = () => new Date(getTrueTime() + settings.clockOffsetMs);
  let app = await startApp(getNow, history);

  async function restartApp() {
    // SQLite's recovery discards an uncommitted transaction. The statement fails when none is open.
    await app.connection.execute('rollback', []).catch(() => undefined);
    const fileContent = app.connection.exportFile();
    await app.connection.close();
    app = await startApp(getNow, history, fileContent);
  }

  /** Runs `work`, and restarts the app from its database file when it was killed meanwhile. */
  async function runInApp(work: (store: Store) => Promise<unknown>) {
    const { store, state } = app;
    await work(store).catch((error) => {
      if (!state.isKilled) throw error;
    });
    if (app.state.isKilled) await restartApp();
  }

  return {
    settings,
    runInApp,
    getStore: () => app.store,
    scheduleKill: (statementCount: number) => {
      app.state.remainingStatementCount = statementCount;
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;
