import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Sun from 'lucide-react-native/icons/sun';
import type { MoodLevel } from '../../domain/mood/moodLevels';
import type { TintName } from '../../theme/tints';

export const MOOD_APPEARANCE: Record<MoodLevel, { icon: LucideIcon; tint: TintName }> = {
  heavy: { icon: CloudRain, tint: 'purple' },
  low: { icon: Cloud, tint: 'blue' },
  okay: { icon: CloudSun, tint: 'teal' },
  good: { icon: Sun, tint: 'yellow' },
  bright: { icon: Rainbow, tint: 'orange' },
};
