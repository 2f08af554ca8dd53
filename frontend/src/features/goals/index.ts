import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { ContributionEditorScreen } from './screens/ContributionEditorScreen';
import { GoalDetailScreen } from './screens/GoalDetailScreen';
import { GoalEditorScreen } from './screens/GoalEditorScreen';

export { GoalList } from './components/GoalList';

export const goalScreens = {
  GoalDetail: GoalDetailScreen,
  GoalEditor: GoalEditorScreen,
  ContributionEditor: ContributionEditorScreen,
} satisfies ScreenMap;
