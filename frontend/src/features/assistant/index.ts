import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const assistantScreens = {} satisfies ScreenMap;
