export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SyncStatus: undefined;
    }
  }
}
