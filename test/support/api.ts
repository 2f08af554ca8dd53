import { randomUUID } from 'node:crypto';

import type { User } from '@roadtally/domain/records/account';
import type { Entity, RecordOf } from '@roadtally/domain/records/entities';
import { type Change, MAX_PUSH_CHANGES } from '@roadtally/domain/sync/protocol';

/** Calls the API directly. A FormData or string `body` is sent as is; anything else as JSON. */
export async function callApi(
  serverUrl: string,
  method: string,
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
) {
  const headers = new Headers(token === undefined ? {} : { Authorization: `Bearer ${token}` });
  if (body !== undefined && !(body instanceof FormData)) headers.set('Content-Type', 'application/json');
  const payload = body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body);
  const response = await fetch(`${serverUrl}/api/v1${path}`, { method, headers, body: payload });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

export function createCredentials() {
  return { email: `${randomUUID()}@example.test`, password: randomUUID() };
}

/** Signs up a new account and returns helpers that call the API as that account. */
export async function createAccount(serverUrl: string) {
  const credentials = createCredentials();
  const { body } = await callApi(serverUrl, 'POST', '/auth/sign-up', { body: credentials });
  const { token, user } = body as { token: string; user: User };
  const call = (method: string, path: string, requestBody?: unknown) =>
    callApi(serverUrl, method, path, { token, body: requestBody });

  /** Pushes in batches and throws when the server rejects anything. */
  async function pushChanges(changes: Change[]) {
    for (let index = 0; index < changes.length; index += MAX_PUSH_CHANGES) {
      const response = await call('POST', '/sync/push', { changes: changes.slice(index, index + MAX_PUSH_CHANGES) });
      if (response.body.rejected?.length !== 0) throw new Error(`Push failed: ${JSON.stringify(response.body)}`);
    }
  }

  async function pullAllChanges() {
    const changes: Change[] = [];
    let page = { cursor: '0', hasMore: true, changes: [] };
    while (page.hasMore) {
      page = (await call('GET', `/sync/pull?since=${page.cursor}`)).body;
      changes.push(...page.changes);
    }
    return changes;
  }

  /** Lists the server's live records of `entity`. */
  async function listRecords<Name extends Entity>(entity: Name) {
    const changes = await pullAllChanges();
    return changes
      .filter((change) => change.entity === entity && change.record.deletedAt === null)
      .map((change) => change.record as RecordOf<Name>);
  }

  return { serverUrl, ...credentials, token, user, call, pushChanges, pullAllChanges, listRecords };
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

/** Returns the code in the newest message that the test inbox received for `email`. */
export async function readEmailCode(serverUrl: string, email: string) {
  const messages: { to: string; text: string }[] = await (await fetch(`${serverUrl}/dev/mail`)).json();
  const code = messages.find((message) => message.to === email)?.text.match(/\d{6}/)?.[0];
  if (code === undefined) throw new Error(`The inbox has no code for ${email}`);
  return code;
}
