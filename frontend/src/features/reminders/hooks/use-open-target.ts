import { useNavigation } from '@react-navigation/native';
import type { ReminderTarget } from '@roadtally/domain/reminders/reminder';

/** Returns a function that opens the screen of a notification's or alert's record. */
export function useOpenTarget(): (target: ReminderTarget) => void {
  const navigation = useNavigation();
  return ({ kind, itemId }) => {
    switch (kind) {
      case 'limit':
        return navigation.navigate('LimitDetail', { budgetId: itemId });
      case 'goal':
        return navigation.navigate('GoalDetail', { goalId: itemId });
      case 'document':
        return navigation.navigate('DocumentDetail', { documentId: itemId });
      case 'shift':
        return navigation.navigate('EndShift', { shiftId: itemId });
    }
  };
}
