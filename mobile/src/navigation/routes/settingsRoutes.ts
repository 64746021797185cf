import { ProfileEditorScreen } from '../../screens/settings/ProfileEditorScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { sheetOptions } from '../sheetOptions';

export const settingsRoutes = {
  Settings: SettingsScreen,
  ProfileEditor: { screen: ProfileEditorScreen, options: sheetOptions },
};
