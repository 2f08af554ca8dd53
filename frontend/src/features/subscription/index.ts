import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const subscriptionScreens = {} satisfies ScreenMap;
