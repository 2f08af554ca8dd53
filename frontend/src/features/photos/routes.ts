export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PhotoViewer: { uri: string };
    }
  }
}
