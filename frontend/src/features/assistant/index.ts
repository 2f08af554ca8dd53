import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { AssistantScreen } from './screens/AssistantScreen';

export const assistantScreens = { Assistant: AssistantScreen } satisfies ScreenMap;
