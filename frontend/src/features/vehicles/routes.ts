export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VehicleDetail: { vehicleId: string };
      DocumentDetail: { documentId: string };
    }
  }
}
