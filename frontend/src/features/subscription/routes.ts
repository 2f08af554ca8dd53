export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Subscription: undefined;
    }
  }
}
