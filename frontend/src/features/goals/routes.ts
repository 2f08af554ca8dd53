export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GoalDetail: { goalId: string };
    }
  }
}
