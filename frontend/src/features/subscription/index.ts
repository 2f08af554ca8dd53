import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { SubscriptionScreen } from './screens/SubscriptionScreen';

export { UpgradeSheet } from './components/UpgradeSheet';
export { useIsPro } from './hooks/use-is-pro';

export const subscriptionScreens = { Subscription: SubscriptionScreen } satisfies ScreenMap;
