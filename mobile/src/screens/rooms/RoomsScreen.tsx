import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { RoomFinder } from '../../features/rooms/RoomFinder';
import { useRooms } from '../../features/rooms/useRooms';

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const navigation = useNavigation();
  const rooms = useRooms();
  const addAction = {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate('RoomEditor'),
  };

  if (rooms?.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState
          icon={MapPin}
          tint="teal"
          title={t('empty.title')}
          message={t('empty.message')}
          actions={[addAction]}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      actions={<IconButton {...addAction} variant="primary" />}
    >
      {rooms && <RoomFinder rooms={rooms} />}
    </StackScreen>
  );
}
