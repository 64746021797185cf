import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';

/** In the order of the day table's columns. */
export const METRICS = ['focus', 'sleep', 'mood', 'habits'] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_APPEARANCE = {
  focus: { icon: Timer, tint: 'orange' },
  sleep: { icon: Moon, tint: 'blue' },
  mood: { icon: CloudSun, tint: 'yellow' },
  habits: { icon: Sprout, tint: 'green' },
} as const;
