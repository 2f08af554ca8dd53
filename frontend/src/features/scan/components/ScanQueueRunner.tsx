import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { removeOrphanPhotos } from '@/db/record-files';
import { useDevice } from '@/device/device';
import { pendingPhotoKind } from '@/features/photos';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/account';

import { startScanQueue } from '../data/scan-queue';
import { useCreateDraft } from '../hooks/use-create-draft';

/** Extracts queued photos in the background, and recovers from a capture that a restart interrupted. */
export function ScanQueueRunner(): null {
  const account = useAccount();
  const navigation = useNavigation();
  const { network, photos } = useDevice();
  const { locale, currency } = useFormat();
  const createDraft = useCreateDraft();

  useEffect(() => {
    const queue = startScanQueue(account, { locale, currency });
    const unsubscribeNetwork = network.subscribe((isConnected) => isConnected && queue.trigger());
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && queue.trigger());
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
      void queue.stop();
    };
  }, [account, network, locale, currency]);

  const recoverInterruptedCapture = useEffectEvent(async () => {
    await removeOrphanPhotos(account.store.db, account.directory);
    const result = await photos.recoverPendingPhoto();
    if (result.status !== 'picked') return;
    const kind = await pendingPhotoKind.read(account.store.db);
    navigation.navigate('ScanReview', { draftId: await createDraft({ kind, temporaryUri: result.uri }) });
  });
  useEffect(() => {
    recoverInterruptedCapture().catch(console.error);
  }, []);

  return null;
}
