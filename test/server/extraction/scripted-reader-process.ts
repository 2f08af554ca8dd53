// Stands in for the reader's child process. The request's kind selects the behavior.
import type { ReadRequest } from '@roadtally/backend/extraction/photo-reader';

process.on('message', ({ kind }: ReadRequest) => {
  if (kind === 'fuel') process.kill(process.pid, 'SIGKILL');
  // Blocks the event loop, as a stuck inference would.
  else if (kind === 'odometer') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  else process.send?.({ fields: { amountMinor: { value: process.pid, confidence: 1 } } });
});
