import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { SyncIndicator } from './components/SyncIndicator';
export { SyncNotices } from './components/SyncNotices';
export { useRejectedItems, useSyncStatus } from './hooks/use-sync-status';

export const syncScreens = { SyncStatus: SyncStatusScreen } satisfies ScreenMap;
