import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Code from 'lucide-react-native/icons/code';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { SubjectIconName } from '../../domain/subjects/suggestSubjectStyle';

export const SUBJECT_ICONS: Record<SubjectIconName, LucideIcon> = {
  book: BookOpen,
  leaf: Leaf,
  sigma: Sigma,
  landmark: Landmark,
  flask: FlaskConical,
  languages: Languages,
  atom: Atom,
  globe: Globe,
  code: Code,
  palette: Palette,
  music: Music,
  dumbbell: Dumbbell,
  scale: Scale,
  brain: Brain,
  chart: ChartLine,
  stethoscope: Stethoscope,
};
