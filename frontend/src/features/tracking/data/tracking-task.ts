import { reconcileRoutes } from '@/db/route-reconciliation';
import { recordFixes } from '@/db/route-recording';
import type { Store } from '@/db/store';
import type { Services } from '@/session/services';

/** The handler runs without a mounted screen. It does not check Pro, so a lapse never cuts a shift short. */
export function registerTrackingTask({ device: { location }, sessions, stores }: Services): void {
  location.defineTask(async (fixes) => {
    const session = await sessions.loadSession();
    if (session === null) return location.stopUpdates();
    const store = await stores.getStore(session.user.id);
    const isRecording = await store.write((writer) => recordFixes(writer, fixes));
    if (!isRecording) await location.stopUpdates();
  });
}

/** Reconciles now and after each change to a shift or route. Returns the function that unsubscribes. */
export function startRouteReconciliation(store: Store): () => void {
  function runReconciliation(): void {
    store.write(reconcileRoutes).catch(console.error);
  }
  runReconciliation();
  return store.subscribe(({ topics }) => {
    if (topics.has('shift') || topics.has('shiftRoute')) runReconciliation();
  });
}
