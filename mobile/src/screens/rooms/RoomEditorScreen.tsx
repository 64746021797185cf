import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { RoomEditor } from '../../features/rooms/RoomEditor';

export function RoomEditorScreen({
  route,
}: StaticScreenProps<{ roomId: string } | undefined>): ReactElement {
  const room = useInitialRecord('room', route.params?.roomId);
  return room === undefined ? <StackScreen dismissAction="close" /> : <RoomEditor room={room} />;
}
