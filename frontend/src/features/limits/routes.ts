export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LimitsAndGoals: undefined;
    }
  }
}
