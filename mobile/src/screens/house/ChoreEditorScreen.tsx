import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { ChoreEditor } from '../../features/house/chores/ChoreEditor';
import { HouseGuard } from '../../features/house/HouseProvider';

type ChoreEditorScreenProps = StaticScreenProps<{ choreId?: string }>;

export function ChoreEditorScreen({ route }: ChoreEditorScreenProps): ReactElement {
  const chore = useInitialRecord('chore', route.params.choreId);
  return <HouseGuard>{chore !== undefined && <ChoreEditor chore={chore} />}</HouseGuard>;
}
