import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { ShoppingItemEditorScreen } from '../../screens/everyday/ShoppingItemEditorScreen';
import { ShoppingScreen } from '../../screens/everyday/ShoppingScreen';
import { sheetOptions } from '../sheetOptions';

export const everydayRoutes = {
  Shopping: withPlusGuard(ShoppingScreen, ['shoppingItem']),
  ShoppingItemEditor: { screen: withPlusGuard(ShoppingItemEditorScreen), options: sheetOptions },
};
