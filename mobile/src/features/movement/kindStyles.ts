import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { MovementKind } from '../../domain/movement/movements';
import type { TintName } from '../../theme/tints';

export const KIND_STYLES: Record<MovementKind, { icon: LucideIcon; tint: TintName }> = {
  walk: { icon: Footprints, tint: 'green' },
  run: { icon: SportShoe, tint: 'orange' },
  cycle: { icon: Bike, tint: 'pink' },
  gym: { icon: Dumbbell, tint: 'teal' },
  swim: { icon: WavesLadder, tint: 'blue' },
  yoga: { icon: Flower2, tint: 'purple' },
  sport: { icon: Volleyball, tint: 'yellow' },
  dance: { icon: Music, tint: 'blue' },
  hike: { icon: Mountain, tint: 'orange' },
  other: { icon: Activity, tint: 'gray' },
};
