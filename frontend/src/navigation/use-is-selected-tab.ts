import { useNavigation, useRoute } from '@react-navigation/native';

/** Returns a getter that is true while this tab is the selected one, even when an editor covers it. */
export function useIsSelectedTab(): () => boolean {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const state = navigation.getState();
    return state?.routes[state.index]?.key === key;
  };
}
