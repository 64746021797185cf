import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { GuideId } from '../../domain/meditation/guides';
import type { TintName } from '../../theme/tints';
import type { AmbientSoundId } from '../sounds/ambientSounds';

export type LandscapeName = 'hills' | 'mountains' | 'sea' | 'clouds';

type GuideStyle = {
  icon: LucideIcon;
  tint: TintName;
  landscape: LandscapeName;
  defaultSoundId: AmbientSoundId;
};

export const GUIDE_STYLES: Record<GuideId, GuideStyle> = {
  beforeStudying: { icon: BookOpen, tint: 'green', landscape: 'hills', defaultSoundId: 'hum' },
  beforeExam: { icon: PenLine, tint: 'blue', landscape: 'mountains', defaultSoundId: 'waves' },
  studyBreak: { icon: Coffee, tint: 'teal', landscape: 'sea', defaultSoundId: 'waves' },
  afterResult: { icon: MailOpen, tint: 'pink', landscape: 'clouds', defaultSoundId: 'rain' },
  morning: { icon: Sunrise, tint: 'yellow', landscape: 'sea', defaultSoundId: 'waves' },
  overload: { icon: Cloud, tint: 'gray', landscape: 'mountains', defaultSoundId: 'rain' },
  loneliness: { icon: House, tint: 'orange', landscape: 'hills', defaultSoundId: 'hum' },
  sleep: { icon: Moon, tint: 'purple', landscape: 'clouds', defaultSoundId: 'rain' },
};
