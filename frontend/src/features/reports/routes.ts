export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      VerifyReport: undefined;
    }
  }
}
