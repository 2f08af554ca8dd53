import { randomUUID } from 'expo-crypto';

import { useDevice } from '@/device/device';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { getOdometerContext } from '../data/odometer-context';
import { createDraft, type NewDraft } from '../data/scan-drafts';

type Capture = Omit<NewDraft, 'id'>;

/** Returns a function that stores a captured photo as a draft, removes its temporary file and returns the id. */
export function useCreateDraft(): (capture: Capture) => Promise<string> {
  const account = useAccount();
  const { files } = useDevice();
  const { vehicles } = useCatalog();
  const { distanceUnit } = useFormat();

  async function getLastOdometer({ kind, lastOdometer }: Capture): Promise<number | null> {
    if (kind !== 'odometer') return null;
    if (lastOdometer !== undefined) return lastOdometer;
    return (await getOdometerContext(account.store.db, vehicles, distanceUnit)).lastOdometer;
  }

  async function storeCapture(capture: Capture): Promise<string> {
    const id = randomUUID();
    await createDraft(account, { ...capture, id, lastOdometer: await getLastOdometer(capture) });
    return id;
  }

  return (capture) =>
    storeCapture(capture).finally(() => files.removeTemporaryFile(capture.temporaryUri).catch(console.error));
}
