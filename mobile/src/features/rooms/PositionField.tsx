import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/form/Hint';
import { MapCard, type MapHandle } from '../../components/map/MapCard';
import { MapPin } from '../../components/map/MapPin';
import { Section } from '../../components/Section';
import type { Position } from '../../domain/map/projection';
import type { MapMarker } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { useRooms } from './useRooms';
import { useLocateUser, useUserPosition } from './useUserPosition';

type PositionFieldProps = {
  mapRef: RefObject<MapHandle | null>;
  roomName: string;
  value: Position | null;
  onChange: (position: Position) => void;
};

export function PositionField({
  mapRef,
  roomName,
  value,
  onChange,
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation('rooms');
  const { haptics } = useServices();
  const rooms = useRooms() ?? [];
  const userPosition = useUserPosition();
  const initialPosition = value ?? userPosition;
  const { locateUser, isLocating } = useLocateUser((position) => {
    onChange(position);
    mapRef.current?.showPositions([position]);
  });

  function handleMapPress(position: Position): void {
    Keyboard.dismiss();
    haptics.playEffect('selection');
    onChange(position);
  }

  function buildMarkers(): MapMarker[] {
    if (!value) return [];
    const spokenLabel = t('editor.marker');
    const content = <MapPin icon={MapPinIcon} label={roomName.trim() || spokenLabel} isFilled />;
    return [{ id: 'room', position: value, anchor: 'bottom', content, spokenLabel }];
  }

  return (
    <Section title={t('editor.position')}>
      <Button
        variant="tonal"
        size="small"
        icon={LocateFixed}
        label={t('location.use')}
        isLoading={isLocating}
        onPress={locateUser}
      />
      <Hint icon={MapPinIcon} text={t(value ? 'editor.movePinHint' : 'editor.setPinHint')} />
      <View style={styles.map}>
        <MapCard
          ref={mapRef}
          initialPositions={initialPosition ? [initialPosition] : rooms}
          buildMarkers={buildMarkers}
          onPress={handleMapPress}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
});
