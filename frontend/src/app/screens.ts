import { assistantScreens } from '@/features/assistant';
import { accountScreens } from '@/features/auth';
import { goalScreens } from '@/features/goals';
import { ledgerScreens } from '@/features/ledger';
import { limitScreens } from '@/features/limits';
import { photoScreens } from '@/features/photos';
import { reportScreens } from '@/features/reports';
import { scanScreens } from '@/features/scan';
import { settingsScreens } from '@/features/settings';
import { shiftScreens } from '@/features/shifts';
import { subscriptionScreens } from '@/features/subscription';
import { syncScreens } from '@/features/sync-status';
import { vehicleScreens } from '@/features/vehicles';
import type { ScreenMap } from '@/navigation/routes';

import { TabNavigator } from './TabNavigator';

/** The first entry is the initial route. The type fails compilation when a declared route has no screen. */
export const SIGNED_IN_SCREENS: Required<ScreenMap> = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...assistantScreens,
  ...goalScreens,
  ...ledgerScreens,
  ...limitScreens,
  ...photoScreens,
  ...reportScreens,
  ...scanScreens,
  ...settingsScreens,
  ...shiftScreens,
  ...subscriptionScreens,
  ...syncScreens,
  ...vehicleScreens,
};
