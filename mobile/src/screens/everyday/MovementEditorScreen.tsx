import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MovementKind } from '../../domain/movement/movements';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { MovementEditor } from '../../features/movement/MovementEditor';
import { useDefaultMinutes } from '../../features/movement/useMovements';
import { useToday } from '../../services/useClock';

export function MovementEditorScreen({
  route,
}: StaticScreenProps<{ kind: MovementKind; movementId?: string }>): ReactElement | null {
  const { kind, movementId } = route.params;
  const today = useToday();
  const movement = useInitialRecord('movement', movementId);
  const minutes = useDefaultMinutes(kind);
  if (movement === undefined || minutes === undefined) return null;
  return <MovementEditor movement={movement} defaults={{ kind, minutes, date: today }} />;
}
