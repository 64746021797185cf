import type { LucideIcon } from 'lucide-react-native';
import Pizza from 'lucide-react-native/icons/pizza';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { ExpenseCategory } from '../../../domain/house/expenseCategories';
import type { TintName } from '../../../theme/tints';

export const CATEGORY_STYLES: Record<ExpenseCategory, { icon: LucideIcon; tint: TintName }> = {
  groceries: { icon: ShoppingBasket, tint: 'green' },
  takeaway: { icon: Pizza, tint: 'orange' },
  utilities: { icon: Zap, tint: 'yellow' },
  internet: { icon: Wifi, tint: 'blue' },
  cleaning: { icon: SprayCan, tint: 'purple' },
  other: { icon: ReceiptText, tint: 'teal' },
};
