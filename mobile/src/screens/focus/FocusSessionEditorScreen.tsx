import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { FocusSessionEditor } from '../../features/focus/FocusSessionEditor';

export function FocusSessionEditorScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement | null {
  const session = useInitialRecord('focusSession', route.params.sessionId);
  useGoBackWhen(session === null);
  return session ? <FocusSessionEditor session={session} /> : null;
}
