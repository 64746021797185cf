import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import { useAnnouncement } from '../useAnnouncement';
import { Hint } from './Hint';

/** A plain sentence under a field, spoken when it appears. Renders nothing without a message. */
export function ValidationMessage({ message }: { message?: string | null }): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(message);
  return message ? <Hint icon={Info} text={message} color={colors.text} /> : null;
}
