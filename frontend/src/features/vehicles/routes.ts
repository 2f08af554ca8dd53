export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VehicleDetail: { vehicleId: string };
      VehicleEditor: { vehicleId: string } | undefined;
      MaintenanceDetail: { maintenanceId: string };
      MaintenanceEditor: { maintenanceId: string } | { vehicleId: string };
      DocumentDetail: { documentId: string };
      DocumentEditor: { documentId: string } | { vehicleId: string | null };
    }
  }
}
