import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const settingsScreens = {} satisfies ScreenMap;

export { MoreScreen } from './screens/MoreScreen';
