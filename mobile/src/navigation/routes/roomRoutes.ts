import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { RoomEditorScreen } from '../../screens/rooms/RoomEditorScreen';
import { RoomsScreen } from '../../screens/rooms/RoomsScreen';

export const roomRoutes = {
  Rooms: withPlusGuard(RoomsScreen, ['room']),
  RoomEditor: withPlusGuard(RoomEditorScreen),
};
