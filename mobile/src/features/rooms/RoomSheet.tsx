import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { Section } from '../../components/Section';
import type { RoomStatus } from '../../domain/rooms/availability';
import { RoomWeek } from './RoomWeek';
import { useAvailabilityBadge } from './useAvailabilityBadge';

type RoomSheetProps = { room: RoomStatus; onShowOnMap?: () => void; onClose: () => void };

export function RoomSheet({ room, onShowOnMap, onClose }: RoomSheetProps): ReactElement {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const getBadge = useAvailabilityBadge();
  const { icon, tint, label } = getBadge(room);

  function openEditor(): void {
    onClose();
    navigation.navigate('RoomEditor', { roomId: room.id });
  }

  return (
    <Sheet
      title={room.name}
      onClose={onClose}
      actions={<IconButton icon={Pencil} label={t('editor.editTitle')} onPress={openEditor} />}
      footer={
        onShowOnMap && (
          <Button icon={MapIcon} label={t('details.showOnMap')} onPress={onShowOnMap} />
        )
      }
    >
      <ListCard>
        <ListRow
          title={label}
          subtitle={room.building}
          leading={<IconTile icon={icon} tint={tint} />}
        />
      </ListCard>
      {room.freeSlots.length > 0 && (
        <Section title={t('freeTimes')}>
          <RoomWeek freeSlots={room.freeSlots} />
        </Section>
      )}
    </Sheet>
  );
}
