export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LimitsAndGoals: undefined;
      LimitDetail: { budgetId: string };
      /** Without parameters, it adds a limit. */
      LimitEditor: { budgetId: string } | undefined;
    }
  }
}
