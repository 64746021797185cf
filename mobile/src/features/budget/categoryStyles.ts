import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bus from 'lucide-react-native/icons/bus';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { BudgetCategory } from '../../domain/budget/categories';
import type { TintName } from '../../theme/tints';

export const CATEGORY_STYLES: Record<BudgetCategory, { icon: LucideIcon; tint: TintName }> = {
  food: { icon: Utensils, tint: 'orange' },
  travel: { icon: Bus, tint: 'blue' },
  study: { icon: BookOpen, tint: 'green' },
  home: { icon: House, tint: 'yellow' },
  bills: { icon: ReceiptText, tint: 'teal' },
  fun: { icon: Ticket, tint: 'purple' },
  health: { icon: HeartPulse, tint: 'pink' },
  clothes: { icon: Shirt, tint: 'blue' },
  job: { icon: Coins, tint: 'teal' },
  allowance: { icon: HandCoins, tint: 'yellow' },
  grant: { icon: GraduationCap, tint: 'blue' },
  gift: { icon: Gift, tint: 'pink' },
  other: { icon: Shapes, tint: 'gray' },
};
