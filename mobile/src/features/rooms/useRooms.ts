import { useMemo } from 'react';
import { rooms } from '../../database/tables/everyday.tables';
import { listRoomStatuses, type RoomStatus } from '../../domain/rooms/availability';
import { useNow } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** The saved rooms with their availability in the current minute, free rooms first. */
export function useRooms(): RoomStatus[] | undefined {
  const now = useNow();
  const savedRooms = useDatabaseQuery({
    key: ['rooms'],
    dependsOn: ['room'],
    read: (orm) => orm.select().from(rooms),
  });
  return useMemo(() => savedRooms && listRoomStatuses(savedRooms, now), [savedRooms, now]);
}
