import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { DocumentDetailScreen } from './screens/DocumentDetailScreen';
import { DocumentEditorScreen } from './screens/DocumentEditorScreen';
import { MaintenanceDetailScreen } from './screens/MaintenanceDetailScreen';
import { MaintenanceEditorScreen } from './screens/MaintenanceEditorScreen';
import { VehicleDetailScreen } from './screens/VehicleDetailScreen';
import { VehicleEditorScreen } from './screens/VehicleEditorScreen';

export { VehiclesScreen } from './screens/VehiclesScreen';

export const vehicleScreens = {
  VehicleDetail: VehicleDetailScreen,
  VehicleEditor: VehicleEditorScreen,
  MaintenanceDetail: MaintenanceDetailScreen,
  MaintenanceEditor: MaintenanceEditorScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentEditor: DocumentEditorScreen,
} satisfies ScreenMap;
