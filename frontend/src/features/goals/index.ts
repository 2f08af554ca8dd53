import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const goalScreens = {} satisfies ScreenMap;
