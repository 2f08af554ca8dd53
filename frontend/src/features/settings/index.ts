import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { AboutScreen } from './screens/AboutScreen';
import { CategoriesScreen } from './screens/CategoriesScreen';
import { CategoryEditorScreen } from './screens/CategoryEditorScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportScreen } from './screens/ExportScreen';
import { PlatformEditorScreen } from './screens/PlatformEditorScreen';
import { PlatformsScreen } from './screens/PlatformsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { MoreScreen } from './screens/MoreScreen';

export const settingsScreens = {
  Platforms: PlatformsScreen,
  PlatformEditor: PlatformEditorScreen,
  Categories: CategoriesScreen,
  CategoryEditor: CategoryEditorScreen,
  Settings: SettingsScreen,
  Export: ExportScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
} satisfies ScreenMap;
