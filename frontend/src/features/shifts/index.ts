import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { EndShiftScreen } from './screens/EndShiftScreen';
import { ShiftDetailScreen } from './screens/ShiftDetailScreen';
import { ShiftEditorScreen } from './screens/ShiftEditorScreen';
import { ShiftSummaryScreen } from './screens/ShiftSummaryScreen';
import { StartShiftScreen } from './screens/StartShiftScreen';
import { SwitchToOdometerScreen } from './screens/SwitchToOdometerScreen';

export { OpenShiftCards } from './components/OpenShiftCards';
export { ShiftsScreen } from './screens/ShiftsScreen';

export const shiftScreens = {
  StartShift: StartShiftScreen,
  EndShift: EndShiftScreen,
  SwitchToOdometer: SwitchToOdometerScreen,
  ShiftSummary: ShiftSummaryScreen,
  ShiftDetail: ShiftDetailScreen,
  ShiftEditor: ShiftEditorScreen,
} satisfies ScreenMap;
