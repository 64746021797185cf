import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { BudgetCategoryScreen } from '../../screens/everyday/BudgetCategoryScreen';
import { BudgetEntryEditorScreen } from '../../screens/everyday/BudgetEntryEditorScreen';
import { BudgetLimitEditorScreen } from '../../screens/everyday/BudgetLimitEditorScreen';
import { BudgetScreen } from '../../screens/everyday/BudgetScreen';
import { MealEditorScreen } from '../../screens/everyday/MealEditorScreen';
import { MealIngredientsScreen } from '../../screens/everyday/MealIngredientsScreen';
import { MealsScreen } from '../../screens/everyday/MealsScreen';
import { MovementEditorScreen } from '../../screens/everyday/MovementEditorScreen';
import { MovementScreen } from '../../screens/everyday/MovementScreen';
import { ShoppingItemEditorScreen } from '../../screens/everyday/ShoppingItemEditorScreen';
import { ShoppingScreen } from '../../screens/everyday/ShoppingScreen';
import { sheetOptions } from '../sheetOptions';

export const everydayRoutes = {
  Shopping: withPlusGuard(ShoppingScreen, ['shoppingItem']),
  ShoppingItemEditor: { screen: withPlusGuard(ShoppingItemEditorScreen), options: sheetOptions },
  Budget: withPlusGuard(BudgetScreen, ['budget', 'budgetEntry']),
  BudgetCategory: withPlusGuard(BudgetCategoryScreen, ['budgetEntry']),
  BudgetEntryEditor: { screen: withPlusGuard(BudgetEntryEditorScreen), options: sheetOptions },
  BudgetLimitEditor: { screen: withPlusGuard(BudgetLimitEditorScreen), options: sheetOptions },
  Meals: withPlusGuard(MealsScreen, ['meal']),
  MealEditor: { screen: withPlusGuard(MealEditorScreen), options: sheetOptions },
  MealIngredients: {
    screen: withPlusGuard(MealIngredientsScreen, ['meal']),
    options: sheetOptions,
  },
  Movement: withPlusGuard(MovementScreen, ['movement']),
  MovementEditor: { screen: withPlusGuard(MovementEditorScreen), options: sheetOptions },
};
