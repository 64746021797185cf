import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/form/Chip';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { PinnedContent } from '../../components/layout/PinnedContent';
import { Column, Row } from '../../components/Stack';
import type { RoomStatus } from '../../domain/rooms/availability';
import { spacing } from '../../theme/tokens';
import { usePreference, type Preference } from '../preferences/usePreference';
import { RoomList } from './RoomList';
import { RoomMap } from './RoomMap';
import { RoomSheet } from './RoomSheet';

const VIEWS = ['list', 'map'] as const;

type RoomView = (typeof VIEWS)[number];

const VIEW_PREFERENCE: Preference<RoomView> = { key: 'rooms.view', defaultValue: 'list' };

export function RoomFinder({ rooms }: { rooms: RoomStatus[] }): ReactElement {
  const { t } = useTranslation('rooms');
  const [view, setView] = usePreference(VIEW_PREFERENCE);
  const [isFreeOnly, setIsFreeOnly] = useState(false);
  const [selectedRoomId, setSelectedRoomId] = useState<string>();
  const [focusedRoomId, setFocusedRoomId] = useState<string>();
  const selectedRoom = rooms.find(({ id }) => id === selectedRoomId);
  const viewProps = { rooms, isFreeOnly, onSelect: setSelectedRoomId };

  function showView(nextView: RoomView, roomId?: string): void {
    setView(nextView);
    setFocusedRoomId(roomId);
    setSelectedRoomId(undefined);
  }

  return (
    <>
      <PinnedContent>
        <Row gap="md" isWrapping style={styles.toolbar}>
          <Column style={styles.viewPicker}>
            <SegmentedControl
              label={t('views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={showView}
            />
          </Column>
          <Chip
            icon={DoorOpen}
            label={t('freeNow')}
            selectionRole="checkbox"
            isSelected={isFreeOnly}
            onPress={() => setIsFreeOnly(!isFreeOnly)}
          />
        </Row>
      </PinnedContent>
      {view === 'list' ? (
        <RoomList {...viewProps} />
      ) : (
        <RoomMap {...viewProps} focusedRoom={rooms.find(({ id }) => id === focusedRoomId)} />
      )}
      {selectedRoom && (
        <RoomSheet
          room={selectedRoom}
          onShowOnMap={view === 'list' ? () => showView('map', selectedRoom.id) : undefined}
          onClose={() => setSelectedRoomId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  viewPicker: { flexGrow: 1, flexBasis: 130 },
});
