import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { LimitDetailScreen } from './screens/LimitDetailScreen';
import { LimitEditorScreen } from './screens/LimitEditorScreen';
import { LimitsAndGoalsScreen } from './screens/LimitsAndGoalsScreen';

export { LimitImpactLine } from './components/LimitImpactLine';

export const limitScreens = {
  LimitsAndGoals: LimitsAndGoalsScreen,
  LimitDetail: LimitDetailScreen,
  LimitEditor: LimitEditorScreen,
} satisfies ScreenMap;
