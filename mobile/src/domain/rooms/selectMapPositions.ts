import { calculateDistanceMeters, type Position } from '../map/projection';

const NEARBY_RADIUS_METERS = 2000;

/** The map opens on the user and the rooms nearby, and otherwise on all rooms. */
export function selectMapPositions(rooms: Position[], userPosition: Position | null): Position[] {
  if (!userPosition) return rooms;
  const nearbyRooms = rooms.filter(
    (room) => calculateDistanceMeters(room, userPosition) <= NEARBY_RADIUS_METERS,
  );
  return nearbyRooms.length > 0 ? [userPosition, ...nearbyRooms] : rooms;
}
