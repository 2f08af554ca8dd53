export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Platforms: undefined;
      Categories: undefined;
      Settings: undefined;
      Export: undefined;
      About: undefined;
      DeleteAccount: undefined;
    }
  }
}
