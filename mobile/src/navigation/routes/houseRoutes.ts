import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { BalancesScreen } from '../../screens/house/BalancesScreen';
import { ChoreEditorScreen } from '../../screens/house/ChoreEditorScreen';
import { ExpenseEditorScreen } from '../../screens/house/ExpenseEditorScreen';
import { HouseEditorScreen } from '../../screens/house/HouseEditorScreen';
import { HouseScreen } from '../../screens/house/HouseScreen';
import { HouseSettingsScreen } from '../../screens/house/HouseSettingsScreen';
import { JoinHouseScreen } from '../../screens/house/JoinHouseScreen';
import { RepaymentEditorScreen } from '../../screens/house/RepaymentEditorScreen';
import { sheetOptions } from '../sheetOptions';

export const houseRoutes = {
  House: withPlusGuard(HouseScreen, ['house']),
  HouseSettings: withPlusGuard(HouseSettingsScreen, ['house']),
  Balances: { screen: withPlusGuard(BalancesScreen, ['house']), options: sheetOptions },
  HouseEditor: { screen: withPlusGuard(HouseEditorScreen), options: sheetOptions },
  JoinHouse: { screen: withPlusGuard(JoinHouseScreen), options: sheetOptions },
  ChoreEditor: { screen: withPlusGuard(ChoreEditorScreen), options: sheetOptions },
  NewExpense: { screen: withPlusGuard(ExpenseEditorScreen), options: sheetOptions },
  // Only the editor shows the date and the split, so an existing expense opens without Plus, read-only.
  ExpenseEditor: { screen: withPlusGuard(ExpenseEditorScreen, ['expense']), options: sheetOptions },
  RepaymentEditor: { screen: withPlusGuard(RepaymentEditorScreen), options: sheetOptions },
};
