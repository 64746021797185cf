import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoomStatus } from '../../domain/rooms/availability';
import { PlusTile } from '../plus/PlusTile';
import { useRooms } from './useRooms';

export function RoomsTile(): ReactElement {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const rooms = useRooms();

  function getSubtitle(savedRooms: RoomStatus[]): string {
    if (savedRooms.length === 0) return t('tile.empty');
    const freeCount = savedRooms.filter(({ isFree }) => isFree).length;
    return freeCount === 0 ? t('tile.none') : t('tile.free', { count: freeCount });
  }

  return (
    <PlusTile
      direction="vertical"
      icon={MapPin}
      tint="teal"
      title={t('title')}
      subtitle={rooms && getSubtitle(rooms)}
      onPress={() => navigation.navigate('Rooms')}
    />
  );
}
