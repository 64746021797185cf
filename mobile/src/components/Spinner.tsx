import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** Decorative: the text or control beside it says what is loading. */
export function Spinner({ color, size = 18 }: { color?: string; size?: number }): ReactElement {
  const { isReducedMotion } = useTheme();
  if (isReducedMotion) return <Icon icon={Ellipsis} size={size} color={color} />;
  return <ActivityIndicator aria-hidden size={size} color={color} />;
}
