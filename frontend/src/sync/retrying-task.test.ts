import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createRetryingTask } from './retrying-task';

const HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('retry delays grow from 2 seconds to at most 2 minutes', async () => {
  const runTimes: number[] = [];
  createRetryingTask(async () => {
    runTimes.push(Date.now());
    throw new Error('Failure');
  }).trigger();

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  const delaysMs = runTimes.slice(1).map((time, index) => time - runTimes[index]!);
  expect(delaysMs[0]).toBeLessThanOrEqual(2000);
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(90_000);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(120_000);
});

test('retries end after a success', async () => {
  const work = vi.fn().mockRejectedValueOnce(new Error('Failure'));
  createRetryingTask(work).trigger();

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(work).toHaveBeenCalledTimes(2);
});

test('calls during a run share one further run', async () => {
  const work = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 1000)));
  const task = createRetryingTask(work);
  task.trigger();
  await vi.advanceTimersByTimeAsync(500);

  task.trigger();
  task.trigger();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(work).toHaveBeenCalledTimes(2);
});

test('stop cancels a scheduled retry', async () => {
  const work = vi.fn().mockRejectedValue(new Error('Failure'));
  const task = createRetryingTask(work);
  await expect(task.run()).rejects.toThrow('Failure');

  await task.stop();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(work).toHaveBeenCalledTimes(1);
});
