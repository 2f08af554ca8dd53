import { type ApiClient, ApiError, ConnectionError } from '@/api/client';

import type { Random } from './random';

const FAULT_PERCENT = 30;
const FAULTS = ['lostRequest', 'lostResponse', 'duplicatedRequest', 'delayedRequest'] as const;

/** Wraps `api` with random faults. `runConcurrentStep` runs while a response is in flight. */
export function createFaultyNetwork(api: ApiClient, random: Random, runConcurrentStep: () => Promise<void>) {
  const delayedRequests: (() => Promise<unknown>)[] = [];

  const request: ApiClient['request'] = async (config, schema) => {
    const sendRequest = () => api.request(config, schema);
    const fault = random.drawBoolean(FAULT_PERCENT) ? random.drawItem(FAULTS) : null;
    if (fault === 'delayedRequest') delayedRequests.push(sendRequest);
    if (fault === 'delayedRequest' || fault === 'lostRequest') throw new ConnectionError(fault);

    const [response] = await Promise.all([sendRequest(), fault === 'duplicatedRequest' && sendRequest()]);
    await runConcurrentStep();
    if (fault === 'lostResponse') throw new ConnectionError(fault);
    return response;
  };

  /** Delivers a request that timed out on the phone, after requests that were sent later. */
  async function deliverDelayedRequest() {
    if (delayedRequests.length === 0) return;
    const [sendRequest] = delayedRequests.splice(random.drawInt(0, delayedRequests.length - 1), 1);
    await sendRequest!().catch((error) => {
      if (!(error instanceof ApiError && error.code === 'history_lost')) throw error;
    });
  }

  return { api: { request }, deliverDelayedRequest };
}
