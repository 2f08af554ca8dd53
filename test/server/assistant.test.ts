import { randomUUID } from 'node:crypto';

import { createAdapters } from '@roadtally/backend/adapters';
import { askQuestion } from '@roadtally/backend/assistant/thread';
import { startServer } from '@roadtally/backend/server';
import { DAILY_QUESTION_LIMIT, EXAMPLE_QUESTIONS, MAX_QUESTION_LENGTH } from '@roadtally/domain/records/chat';
import { addHours } from 'date-fns';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { common } from '@/i18n/en/common';

import { callApi, createAccount, type TestAccount } from '../support/api';
import { buildIncome, buildOnboardingChanges } from '../support/builders';
import { startTestServer, type TestServer } from '../support/test-server';

const BODY = { question: 'What is my total income?', timeZone: 'America/Chicago' };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postQuestion({ token }: TestAccount, fields = {}, serverUrl = server.url) {
  return callApi(serverUrl, 'POST', '/assistant/questions', { token, body: { ...BODY, ...fields } });
}

function askQuestionsAt({ user }: TestAccount, now: Date, count: number) {
  const request = { ...BODY, user, locale: 'en-US', now };
  return Promise.all(Array.from({ length: count }, () => askQuestion(server.context.db, request, randomUUID())));
}

describe('POST /assistant/questions', () => {
  it.each(EXAMPLE_QUESTIONS)('answers "%s" for a new account', async (question) => {
    const account = await createAccount(server.url);
    await account.pushChanges(buildOnboardingChanges(account.user.id));
    expect(await postQuestion(account, { question })).toMatchObject({ status: 200, body: { kind: 'answer' } });
  });

  it("excludes another account's records", async () => {
    await (await createAccount(server.url)).pushChanges([buildIncome(5000)]);
    const { body } = await postQuestion(await createAccount(server.url));
    expect(body.answer).toContain('You earned $0.00');
  });

  it("refuses advice with the app's disclaimer", async () => {
    const { body } = await postQuestion(await createAccount(server.url), { question: 'Can I deduct my mileage?' });
    expect(body).toEqual({ kind: 'refusal', answer: expect.stringContaining(common.disclaimer) });
  });

  it('gives examples for an unknown question', async () => {
    const { body } = await postQuestion(await createAccount(server.url), { question: 'Sing me a song' });
    expect(body).toEqual({ kind: 'unknown', answer: expect.stringContaining(EXAMPLE_QUESTIONS[0]) });
  });

  it.each([
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', undefined],
    ['locale', 'not a locale'],
    ['question', '  '],
    ['question', 'a'.repeat(MAX_QUESTION_LENGTH + 1)],
  ])('names an invalid %s in a 400 response', async (field, value) => {
    const response = await postQuestion(await createAccount(server.url), { [field]: value });
    expect(response).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining(field) } } });
  });
});

describe('thread', () => {
  it('orders each reply directly after its question, also within one millisecond', async () => {
    const account = await createAccount(server.url);
    await askQuestionsAt(account, new Date(), 2);
    const messages = await account.listRecords('chatMessage');
    const roles = messages.sort((left, right) => left.createdAt.localeCompare(right.createdAt)).map(({ role }) => role);
    expect(roles).toEqual(['user', 'assistant', 'user', 'assistant']);
  });

  it('stores a retried question once', async () => {
    const account = await createAccount(server.url);
    const questionId = randomUUID();
    await postQuestion(account, { questionId });
    const { body } = await postQuestion(account, { questionId });
    expect((await account.listRecords('chatMessage')).map(({ text }) => text)).toEqual([BODY.question, body.answer]);
  });
});

describe('daily limit', () => {
  it('answers exactly 30 of 40 parallel questions sent to two servers', async () => {
    const secondServer = await startServer(server.config, createAdapters(server.config, server.context.logger));
    onTestFinished(() => secondServer.close());
    const urls = [server.url, `http://127.0.0.1:${secondServer.port}`];
    const account = await createAccount(server.url);

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_item, index) => postQuestion(account, {}, urls[index % 2])),
    );

    expect(responses.map(({ body }) => body.kind).sort()).toEqual([
      ...Array(30).fill('answer'),
      ...Array(10).fill('limit'),
    ]);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('still applies in time zone %s', async (timeZone) => {
    const account = await createAccount(server.url);
    await askQuestionsAt(account, addHours(new Date(), -23), DAILY_QUESTION_LIMIT);
    expect(await postQuestion(account, { timeZone })).toMatchObject({ status: 200, body: { kind: 'limit' } });
  });

  it('appears in the thread as an assistant message', async () => {
    const account = await createAccount(server.url);
    await askQuestionsAt(account, new Date(), DAILY_QUESTION_LIMIT + 1);
    expect((await account.listRecords('chatMessage')).at(-1)).toMatchObject({ role: 'assistant', kind: 'limit' });
  });

  it('ends after 24 hours, however many questions it refused', async () => {
    const account = await createAccount(server.url);
    await askQuestionsAt(account, addHours(new Date(), -25), DAILY_QUESTION_LIMIT);
    await askQuestionsAt(account, addHours(new Date(), -2), DAILY_QUESTION_LIMIT);
    expect((await postQuestion(account)).body.kind).toBe('answer');
  });
});
