export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Assistant: undefined;
    }
  }
}
