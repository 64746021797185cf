import { useTranslation } from 'react-i18next';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { MapPin } from '../../components/map/MapPin';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { clusterPositions, type Cluster } from '../../domain/map/clusterPositions';
import type { RoomStatus } from '../../domain/rooms/availability';
import type { MapMarker } from '../../services/map';
import { useAvailabilityBadge } from './useAvailabilityBadge';

/** The visible part of a pin with a name of typical length. */
const PIN_COLLISION_SIZE = { width: 140, height: 34 };

/** The returned function builds one marker for each room, or group of rooms whose pins overlap. */
export function useRoomMarkers(
  onSelect: (roomId: string) => void,
): (rooms: RoomStatus[], zoom: number) => MapMarker[] {
  const { t } = useTranslation('rooms');
  const { requestChoice } = usePrompts();
  const getBadge = useAvailabilityBadge();

  async function chooseRoom(rooms: RoomStatus[]): Promise<void> {
    const roomId = await requestChoice({
      title: t('map.chooseRoom'),
      options: rooms.map((room) => {
        const { icon, tint, label } = getBadge(room);
        return {
          value: room.id,
          label: room.name,
          description: joinDetails(room.building, label),
          icon,
          tint,
        };
      }),
    });
    if (roomId) onSelect(roomId);
  }

  function buildMarker(cluster: Cluster<RoomStatus>): MapMarker {
    const [room] = cluster;
    const otherCount = cluster.length - 1;
    const hasOthers = otherCount > 0;
    const { icon, label } = getBadge(room);
    return {
      id: room.id,
      position: { lat: room.lat, lng: room.lng },
      anchor: 'bottom',
      content: (
        <MapPin
          icon={icon}
          label={room.name}
          suffix={hasOthers ? `+${otherCount}` : undefined}
          isFilled={room.isFree}
        />
      ),
      spokenLabel: joinSpoken(
        room.name,
        label,
        hasOthers && t('map.otherRooms', { count: otherCount }),
      ),
      onPress: () => (hasOthers ? chooseRoom(cluster) : onSelect(room.id)),
    };
  }

  return (rooms, zoom) => clusterPositions(rooms, zoom, PIN_COLLISION_SIZE).map(buildMarker);
}
