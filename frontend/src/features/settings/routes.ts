export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Platforms: undefined;
      PlatformEditor: { platformId: string } | undefined;
      Categories: undefined;
      CategoryEditor: { categoryId: string } | undefined;
      Settings: undefined;
      Export: undefined;
      About: undefined;
      DeleteAccount: undefined;
    }
  }
}
