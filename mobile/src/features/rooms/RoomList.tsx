import compact from 'lodash/compact';
import partition from 'lodash/partition';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CardSectionList } from '../../components/CardSectionList';
import { HighlightCard } from '../../components/HighlightCard';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { useFormatDistance } from '../../components/map/useFormatDistance';
import { calculateDistanceMeters } from '../../domain/map/projection';
import type { RoomStatus } from '../../domain/rooms/availability';
import { useAvailabilityBadge } from './useAvailabilityBadge';
import { useUserPosition } from './useUserPosition';

type RoomListProps = {
  rooms: RoomStatus[];
  isFreeOnly: boolean;
  onSelect: (roomId: string) => void;
};

function AvailabilitySummary({
  freeCount,
  firstRoom,
}: {
  freeCount: number;
  firstRoom: RoomStatus;
}): ReactElement {
  const { t } = useTranslation('rooms');
  const getBadge = useAvailabilityBadge();
  return (
    <HighlightCard overline={t('summary.title')}>
      <AppText variant="headline">
        {freeCount === 0 ? t('summary.none') : t('summary.free', { count: freeCount })}
      </AppText>
      <AppText variant="caption">{joinDetails(firstRoom.name, getBadge(firstRoom).label)}</AppText>
    </HighlightCard>
  );
}

export const RoomList = memo(function RoomList({
  rooms,
  isFreeOnly,
  onSelect,
}: RoomListProps): ReactElement {
  const { t } = useTranslation('rooms');
  const getBadge = useAvailabilityBadge();
  const formatDistance = useFormatDistance();
  const userPosition = useUserPosition();
  const [freeRooms, otherRooms] = partition(rooms, 'isFree');
  const [firstRoom] = rooms;

  function formatSubtitle(room: RoomStatus): string {
    if (!userPosition) return room.building;
    const distance = formatDistance(calculateDistanceMeters(userPosition, room));
    return compact([room.building, t('distance', { distance })]).join('\n');
  }

  function renderRoom(room: RoomStatus): ReactElement {
    const { icon, tint, label } = getBadge(room);
    return (
      <ListRow
        title={room.name}
        subtitle={formatSubtitle(room)}
        leading={<IconTile icon={icon} tint={tint} />}
        badge={{ label, tint }}
        onPress={() => onSelect(room.id)}
      />
    );
  }

  return (
    <CardSectionList
      header={
        firstRoom && <AvailabilitySummary freeCount={freeRooms.length} firstRoom={firstRoom} />
      }
      sections={[
        { key: 'free', title: t('freeNow'), items: freeRooms },
        { key: 'later', title: t('later'), items: isFreeOnly ? [] : otherRooms },
      ]}
      renderItem={renderRoom}
    />
  );
});
