import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';

export function FocusScreen(_: StaticScreenProps<{ studyBlockId?: string }>): ReactElement {
  return <StackScreen />;
}
