import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const HABIT_ICONS = {
  sprout: Sprout,
  footprints: Footprints,
  book: BookOpen,
  water: GlassWater,
  person: PersonStanding,
  phone: Phone,
  sparkles: Sparkles,
  apple: Apple,
  cooking: CookingPot,
  dumbbell: Dumbbell,
  bike: Bike,
  pen: PenLine,
  music: Music,
  languages: Languages,
  moon: Moon,
  sunrise: Sunrise,
  pill: Pill,
  heart: Heart,
};

export type HabitIconName = keyof typeof HABIT_ICONS;

export const DEFAULT_HABIT_ICON: HabitIconName = 'sprout';

/** Falls back to the default icon for an `iconName` that a newer app version has synced. */
export function getHabitIcon(iconName: string): LucideIcon {
  return HABIT_ICONS[iconName as HabitIconName] ?? HABIT_ICONS[DEFAULT_HABIT_ICON];
}
