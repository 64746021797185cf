import sortBy from 'lodash/sortBy';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContentPadding } from '../../components/layout/ScreenScrollView';
import { LocationDot } from '../../components/map/LocationDot';
import { MapCard, type MapHandle } from '../../components/map/MapCard';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import type { RoomStatus } from '../../domain/rooms/availability';
import { selectMapPositions } from '../../domain/rooms/selectMapPositions';
import type { MapMarker } from '../../services/map';
import { useRoomMarkers } from './useRoomMarkers';
import { useLocateUser, useUserPosition } from './useUserPosition';

type RoomMapProps = {
  rooms: RoomStatus[];
  isFreeOnly: boolean;
  /** The map opens on this room, and its name leads the marker that contains it. */
  focusedRoom?: RoomStatus;
  onSelect: (roomId: string) => void;
};

export function RoomMap({ rooms, isFreeOnly, focusedRoom, onSelect }: RoomMapProps): ReactElement {
  const { t } = useTranslation('rooms');
  const mapRef = useRef<MapHandle>(null);
  const userPosition = useUserPosition();
  const { locateUser, isLocating } = useLocateUser((position) =>
    mapRef.current?.showPositions([position]),
  );
  const buildRoomMarkers = useRoomMarkers(onSelect);
  const visibleRooms = sortBy(
    rooms.filter((room) => room.isFree || !isFreeOnly),
    (room) => room !== focusedRoom,
  );

  function buildMarkers(zoom: number): MapMarker[] {
    const roomMarkers = buildRoomMarkers(visibleRooms, zoom);
    if (!userPosition) return roomMarkers;
    const userMarker: MapMarker = {
      id: 'user',
      position: userPosition,
      anchor: 'center',
      content: <LocationDot />,
      spokenLabel: t('location.marker'),
    };
    return [userMarker, ...roomMarkers];
  }

  return (
    <Column isFlexible gap="md" style={useContentPadding()}>
      {visibleRooms.length === 0 && <Notice icon={Clock} message={t('summary.none')} />}
      <MapCard
        ref={mapRef}
        initialPositions={focusedRoom ? [focusedRoom] : selectMapPositions(rooms, userPosition)}
        buildMarkers={buildMarkers}
        controls={[
          {
            icon: Scan,
            label: t('map.showAll'),
            onPress: () => mapRef.current?.showPositions(rooms),
          },
          {
            icon: LocateFixed,
            label: t('location.show'),
            isDisabled: isLocating,
            onPress: locateUser,
          },
        ]}
      />
    </Column>
  );
}
