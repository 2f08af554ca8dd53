import { answerQuestion } from '@roadtally/backend/assistant/answer-question';
import { getReportDates } from '@roadtally/domain/reports/coverage';
import { createSnapshot } from '@roadtally/domain/reports/snapshot';
import { getPeriod, getTimeRange, offsetPeriod, PERIOD_KINDS } from '@roadtally/domain/time/periods';
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { getRangeSummary } from '@/db/totals';
import { readReportContent } from '@/features/reports/data/report-content';
import { createFormat } from '@/i18n/format';

import { createAccount } from '../support/api';
import { buildChange, buildExpense, buildIncome, buildOnboardingChanges, buildShift } from '../support/builders';
import { createTestPhone, insertChanges } from '../support/test-phone';
import { startTestServer, type TestServer } from '../support/test-server';

const TIME_ZONES = ['America/New_York', 'Europe/London', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'America/Santiago'];
const VERIFY_CODE = 'ABCDEFGH1234';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const entry = fc.record({
  bound: fc.constantFrom('start' as const, 'end' as const),
  offsetMinutes: fc.oneof(fc.constantFrom(-1, 0), fc.integer({ min: -1500, max: 1500 })),
  amountMinor: fc.integer({ min: 1, max: 50_000 }),
  durationMinutes: fc.integer({ min: 1, max: 900 }),
  distance: fc.integer({ min: 1, max: 300 }),
  isIncome: fc.boolean(),
});
const scenario = fc.record({
  // The days after a daylight-saving change in one of the zones, and a new year.
  localTime: fc.constantFrom(
    '2026-03-09T00:30',
    '2026-03-30T23:30',
    '2026-09-07T12:00',
    '2026-11-02T12:00',
    '2026-01-01T00:00',
  ),
  kind: fc.constantFrom(...PERIOD_KINDS),
  entries: fc.array(entry, { minLength: 12, maxLength: 20 }),
});

it.each(TIME_ZONES)('Home, the report and the assistant give the same totals in %s', async (timeZone) => {
  const property = fc.asyncProperty(scenario, async ({ localTime, kind, entries }) => {
    vi.stubEnv('TZ', timeZone);
    const now = new Date(localTime);
    const period = offsetPeriod(getPeriod(kind, now), -1);
    const account = await createAccount(server.url);
    const phone = await createTestPhone(account, { getNow: () => now });
    const changes = entries.flatMap(({ bound, offsetMinutes, amountMinor, durationMinutes, distance, isIncome }) => {
      const date = addMinutes(period[bound], offsetMinutes).toISOString();
      return [
        (isIncome ? buildIncome : buildExpense)(amountMinor, { date }),
        buildShift({ startAt: date, endAt: addMinutes(date, durationMinutes).toISOString(), manualDistance: distance }),
      ];
    });
    await insertChanges(phone.store, [...buildOnboardingChanges(account.user.id), ...changes]);
    await phone.sync();

    const { totals } = await getRangeSummary(phone.store.db, getTimeRange(period), now);
    const report = await readReportContent(phone.store, { period, scope: { kind: 'all' } });
    await insertChanges(phone.store, [
      buildChange('report', {
        ...getReportDates(period),
        ...getTimeRange(period),
        timeZone,
        generatedAt: now.toISOString(),
        verifyCode: VERIFY_CODE,
        snapshot: createSnapshot(report.totals),
        snapshotHash: 'unused',
      }),
    ]);
    await phone.sync();

    // The server runs in another time zone than the phone.
    vi.stubEnv('TZ', 'UTC');
    const verification = await account.call('GET', `/reports/${VERIFY_CODE}/verification`);
    const question = `Summary of ${kind === 'day' ? 'yesterday' : `last ${kind}`}`;
    const { answer } = await answerQuestion(server.context.db, {
      user: account.user,
      question,
      timeZone,
      locale: 'en-US',
      now,
    });

    const { formatMoney, formatDuration, formatDistance } = createFormat('en-US', account.user);
    expect(report.totals).toEqual(totals);
    expect(verification.body.result).toBe('match');
    expect(answer).toContain(`Your net profit was ${formatMoney(totals.netMinor)} `);
    expect(answer.split('\n').slice(2)).toEqual([
      `Income: ${formatMoney(totals.incomeMinor)}`,
      `Expenses: ${formatMoney(totals.expenseMinor)}`,
      `Hours: ${formatDuration(totals.durationMs)}`,
      `Distance: ${formatDistance(totals.distanceM)}`,
      `Shifts: ${totals.shiftCount}`,
    ]);
  });
  await fc.assert(property, { seed: TIME_ZONES.indexOf(timeZone), numRuns: 8 });
});
