import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Sandwich from 'lucide-react-native/icons/sandwich';
import type { MealSlot } from '../../domain/meals/mealPlan';
import type { TintName } from '../../theme/tints';

export const SLOT_STYLES: Record<MealSlot, { icon: LucideIcon; tint: TintName }> = {
  breakfast: { icon: Coffee, tint: 'yellow' },
  lunch: { icon: Sandwich, tint: 'green' },
  dinner: { icon: CookingPot, tint: 'orange' },
};
