import type { Database } from '@roadtally/backend/db/client';
import { appendServerRecords } from '@roadtally/backend/services/sync/server-writes';
import type { Change } from '@roadtally/domain/sync/protocol';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { type ApiClient, ConnectionError } from '@/api/client';
import type { Writer } from '@/db/writer';
import { syncRecords } from '@/sync/sync-records';

import { backUpAccount } from '../../support/account-backup';
import { buildChange } from '../../support/builders';
import { createTestClients } from '../../support/test-phone';
import type { TestServer } from '../../support/test-server';
import { insertAccount } from './account';
import { createFaultyNetwork } from './faulty-network';
import { assertConverged, assertPhotosKept } from './invariants';
import { createRandom, type Random } from './random';
import { createRandomFields } from './random-fields';
import { createRandomWrites } from './random-writes';
import { createSimulatedPhone, type SimulatedPhone } from './simulated-phone';

const PHONE_COUNT = 3;
const STEPS_PER_PHASE = 25;
const CONCURRENT_STEP_PERCENT = 30;
const RESTORE_PERCENT = 20;
const FINAL_ROUND_COUNT = 4;
const YEAR_HOURS = 365 * 24;
const CLOCK_OFFSET_HOURS = [0, 1, -1, YEAR_HOURS, -YEAR_HOURS];

interface Simulation {
  db: Database;
  api: ApiClient;
  userId: string;
  random: Random;
  clock: { time: number };
  phones: SimulatedPhone[];
  /** Every version that a phone or the server has committed. */
  history: Change[];
  removedPhotoIds: Set<string>;
  hasRestore: boolean;
}

function createStepRunner({
  db,
  api,
  userId,
  random,
  clock,
  phones,
  history,
  removedPhotoIds,
  hasRestore,
}: Simulation) {
  const writes = createRandomWrites(userId, random, history, removedPhotoIds);
  const network = createFaultyNetwork(api, random, async () => {
    if (random.drawBoolean(CONCURRENT_STEP_PERCENT)) await runStep();
  });

  const createWriteStep = (write: (writer: Writer) => Promise<void>) => (phone: SimulatedPhone) =>
    phone.runInApp((store) => store.write(write));

  async function syncPhone(phone: SimulatedPhone) {
    if (phone.settings.isOffline) return;
    await phone.runInApp((store) =>
      syncRecords(store, network.api).catch((error) => {
        if (!(error instanceof ConnectionError)) throw error;
      }),
    );
  }

  async function appendChatMessage() {
    // Phones cannot push chat messages, so a restore loses them by design.
    if (hasRestore) return;
    const change = buildChange('chatMessage', { id: random.createId(), ...createRandomFields('chatMessage', random) });
    await appendServerRecords(db, userId, 'chatMessage', [change.record]);
    history.push(change);
  }

  const weightedSteps: [weight: number, step: (phone: SimulatedPhone) => unknown][] = [
    [26, syncPhone],
    [14, createWriteStep(writes.createRecord)],
    [28, createWriteStep(writes.editRecord)],
    [7, createWriteStep(writes.deleteRecord)],
    [8, createWriteStep(writes.changePhoto)],
    [1, createWriteStep(writes.createRoutes)],
    [1, appendChatMessage],
    [6, network.deliverDelayedRequest],
    [6, (phone) => phone.scheduleKill(random.drawInt(0, 30))],
    [6, ({ settings }) => (settings.isOffline = random.drawBoolean(35))],
    [5, ({ settings }) => (settings.clockOffsetMs = random.drawItem(CLOCK_OFFSET_HOURS) * millisecondsInHour)],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step));

  async function runStep() {
    // The clock often stands still, so that versions tie.
    clock.time += random.drawItem([0, 0, 1, millisecondsInMinute]);
    await random.drawItem(steps)(random.drawItem(phones));
  }

  return async function runSteps(stepCount: number) {
    for (let index = 0; index < stepCount; index += 1) await runStep();
  };
}

/** Runs one seed on a new account and throws when an invariant fails. `wrapApi` can alter the protocol. */
export async function runSimulation(server: TestServer, seed: number, wrapApi = (api: ApiClient) => api) {
  const { db } = server.context;
  const account = await insertAccount(server);
  const userId = account.user.id;
  const api = wrapApi(createTestClients(account).api);
  const random = createRandom(seed);
  const clock = { time: Date.parse('2026-06-01T12:00:00Z') };
  const history: Change[] = [];
  const removedPhotoIds = new Set<string>();
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => createSimulatedPhone(() => clock.time, history)),
  );
  const hasRestore = random.drawBoolean(RESTORE_PERCENT);
  const runSteps = createStepRunner({ db, api, userId, random, clock, phones, history, removedPhotoIds, hasRestore });

  try {
    await runSteps(STEPS_PER_PHASE);
    const restoreBackup = hasRestore ? await backUpAccount(db, userId) : null;
    await runSteps(STEPS_PER_PHASE);
    await restoreBackup?.();
    await runSteps(STEPS_PER_PHASE);

    // The faults end. The rounds push every outbox, pull the result, push its repairs and pull those.
    for (const phone of phones) phone.scheduleKill(Infinity);
    const stores = phones.map((phone) => phone.getStore());
    for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
      for (const store of stores) await syncRecords(store, api);
    }
    await assertConverged(db, userId, stores, history);
    await assertPhotosKept(db, userId, removedPhotoIds);
    return history;
  } finally {
    await Promise.all(phones.map((phone) => phone.getStore().close()));
  }
}
