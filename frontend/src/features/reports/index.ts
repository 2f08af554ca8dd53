import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const reportScreens = {} satisfies ScreenMap;
