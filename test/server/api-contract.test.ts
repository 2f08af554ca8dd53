import { randomUUID } from 'node:crypto';

import { setProStatus } from '@roadtally/backend/services/subscription';
import { type Entity, RECORD_SCHEMAS } from '@roadtally/domain/records/entities';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { callApi, createAccount, createCredentials } from '../support/api';
import { buildChange, buildIncome } from '../support/builders';
import { startTestServer } from '../support/test-server';

const TIME = '2026-03-02T10:00:00.000Z';
const REQUIRED_FIELDS = {
  platform: { name: 'Uber', color: '#000000' },
  category: { name: 'Fuel', kind: 'fuel' },
  transaction: { type: 'income', amountMinor: 12_000, date: TIME },
  shift: { mode: 'odometer', status: 'open', startAt: TIME },
  vehicle: { name: 'Prius' },
  maintenanceRecord: { vehicleId: randomUUID(), date: TIME, serviceType: 'Oil change' },
  documentRecord: { kind: 'insurance', title: 'Policy', expiresAt: '2026-12-31' },
  budget: { period: 'month', limitMinor: 10_000 },
  savingsGoal: { name: 'Tires', targetMinor: 40_000 },
  goalContribution: { goalId: randomUUID(), amountMinor: 2000, date: TIME },
  attachment: { mime: 'image/jpeg', kind: 'receipt' },
  report: {
    periodStart: '2026-02-01',
    periodEnd: '2026-02-28',
    generatedAt: TIME,
    verifyCode: 'ABCDEFGH2345',
    snapshot: { income: 2, expense: 1, net: 1, miles: 85.5, shiftCount: 1, txCount: 2 },
    snapshotHash: 'made-up',
  },
};

const server = await startTestServer();
afterAll(server.close);

/** One change for each entity, with `createExtraFields` for the fields that are not required. */
function buildMinimalChanges(createExtraFields: (entity: Entity) => object = () => ({})) {
  return Object.entries(REQUIRED_FIELDS).map(([entity, fields]) => ({
    entity,
    record: { ...createExtraFields(entity as Entity), id: randomUUID(), createdAt: TIME, updatedAt: TIME, ...fields },
  }));
}

function listFieldNames(entity: string) {
  return Object.keys(RECORD_SCHEMAS[entity as Entity].shape);
}

test('health needs no token', async () => {
  expect((await callApi(server.url, 'GET', '/health')).status).toBe(200);
});

test('sign-up and sign-in return a token and the same user', async () => {
  const body = createCredentials();
  const signUp = await callApi(server.url, 'POST', '/auth/sign-up', { body });
  const signIn = await callApi(server.url, 'POST', '/auth/sign-in', { body });

  expect(signUp.body.user).toMatchObject({
    id: expect.any(String),
    email: body.email,
    currency: 'USD',
    distanceUnit: 'mi',
    isPro: false,
    proExpiresAt: null,
    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
  });
  expect(signIn.body).toEqual({ token: expect.any(String), user: signUp.body.user });
});

test.each([
  ['GET', '/unknown', undefined, 404, 'not_found'],
  ['GET', '/sync/pull?since=yesterday', undefined, 400, 'invalid_request'],
  ['POST', '/sync/push', '{"changes": [', 400, 'invalid_request'],
  ['POST', '/sync/push', undefined, 400, 'invalid_request'],
  ['POST', '/auth/sign-up', { email: 'driver@example.test', password: 'short' }, 400, 'invalid_request'],
])('%s %s with body %o gives an error body with status %i', async (method, path, body, status, code) => {
  const account = await createAccount(server.url);

  const response = await account.call(method, path, body);

  expect(response).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
});

test('records with only their required fields are stored and pulled', async () => {
  const account = await createAccount(server.url);
  const changes = buildMinimalChanges();

  const push = await account.call('POST', '/sync/push', { changes });
  const pull = await account.call('GET', '/sync/pull');

  expect(push).toMatchObject({ status: 200, body: { rejected: [] } });
  expect(pull.body).toMatchObject({ changes, cursor: expect.any(String), hasMore: false });
});

test('a null field is stored like an absent one', async () => {
  const [first, second] = [await createAccount(server.url), await createAccount(server.url)];
  const createNullFields = (entity: Entity) => Object.fromEntries(listFieldNames(entity).map((name) => [name, null]));
  const listFields = async (account: typeof first) =>
    (await account.pullAllChanges()).map(({ record: { id, ...fields } }) => fields);

  await first.call('POST', '/sync/push', { changes: buildMinimalChanges() });
  await second.call('POST', '/sync/push', { changes: buildMinimalChanges(createNullFields) });

  expect(await listFields(second)).toEqual(await listFields(first));
});

test('unknown keys are ignored, and the owner comes from the token', async () => {
  const [account, otherAccount] = [await createAccount(server.url), await createAccount(server.url)];
  const { entity, record } = buildIncome(100);

  const changes = [{ entity, record: { ...record, userId: otherAccount.user.id, syncVersion: 1, tip: 5 } }];
  await account.call('POST', '/sync/push', { changes, appVersion: '9.0' });

  expect(await account.listRecords('transaction')).toEqual([record]);
  expect(await otherAccount.pullAllChanges()).toEqual([]);
});

test('an uppercase id and a time with an offset are normalized', async () => {
  const account = await createAccount(server.url);
  const { entity, record } = buildIncome(100, { date: TIME });

  await account.pushChanges([
    { entity, record: { ...record, id: record.id.toUpperCase(), date: '2026-03-02T05:00:00-05:00' } },
  ]);

  expect(await account.listRecords('transaction')).toEqual([record]);
});

test('a pushed profile sets the currency and unit but not Pro', async () => {
  const account = await createAccount(server.url);
  const { entity, record } = buildChange('profile', { id: account.user.id, currency: 'EUR', distanceUnit: 'km' });

  const changes = [{ entity, record: { ...record, isPro: true, proExpiresAt: '2999-01-01T00:00:00.000Z' } }];
  await account.call('POST', '/sync/push', { changes });

  const { body } = await account.call('GET', '/sync/pull');
  expect(body).toMatchObject({ isPro: false, proExpiresAt: null, user: { currency: 'EUR', distanceUnit: 'km' } });
});

test('a pull without changes returns the Pro status', async () => {
  const account = await createAccount(server.url);
  const status = { isPro: true, proExpiresAt: '2999-01-01T00:00:00.000Z' };

  await setProStatus(server.context.db, account.email, status);

  expect((await account.call('GET', '/sync/pull')).body).toMatchObject({ changes: [], ...status });
});

test('no value of any field fails a batch or the next pull', async () => {
  const account = await createAccount(server.url);
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    fc.date({ noInvalidDate: true }),
    fc.constantFrom('a\0b', 'a\ud800', 2 ** 31, 2 ** 53, 5e-324, '2026-02-30', '9999-12-31T23:59:59-23:59'),
  );
  const changeArbitraries = buildMinimalChanges().map(({ entity, record }) =>
    fc
      .tuple(fc.uuid(), fc.constantFrom(...listFieldNames(entity)), valueArbitrary)
      .map(([id, field, value]) => ({ entity, record: { ...record, id, [field]: value } })),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(valueArbitrary, ...changeArbitraries), { minLength: 200 }), async (changes) => {
      expect((await account.call('POST', '/sync/push', { changes })).status).toBe(200);
    }),
    { numRuns: 15, endOnFailure: true },
  );
  expect((await account.call('GET', '/sync/pull')).status).toBe(200);
});
