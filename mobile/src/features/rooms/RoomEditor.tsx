import Building from 'lucide-react-native/icons/building';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import type { MapHandle } from '../../components/map/MapCard';
import type { Position } from '../../domain/map/projection';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Room } from '../../domain/records/records';
import {
  DEFAULT_SLOT_GROUP,
  expandSlotGroups,
  groupFreeSlots,
  isValidSlotGroup,
  type SlotGroup,
} from '../../domain/rooms/slotGroups';
import { suggestBuildings, type BuildingSuggestion } from '../../domain/rooms/suggestBuildings';
import { useServices } from '../../services/ServicesContext';
import { useEditor } from '../data/useEditor';
import { PositionField } from './PositionField';
import { SlotGroupsField } from './SlotGroupsField';
import { useRooms } from './useRooms';

type RoomValues = {
  name: string;
  building: string;
  position: Position | null;
  slotGroups: SlotGroup[];
};

function toFormValues(room: Room | null): RoomValues {
  if (!room) return { name: '', building: '', position: null, slotGroups: [DEFAULT_SLOT_GROUP] };
  const { name, building, lat, lng, freeSlots } = room;
  return { name, building, position: { lat, lng }, slotGroups: groupFreeSlots(freeSlots) };
}

export function RoomEditor({ room }: { room: Room | null }): ReactElement {
  const { t } = useTranslation('rooms');
  const { generateId } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const editor = useEditor({
    defaultValues: toFormValues(room),
    buildChanges: ({ name, building, position, slotGroups }) => {
      if (!position || !slotGroups.every(isValidSlotGroup)) return null;
      const editedRoom = {
        id: room?.id ?? generateId(),
        name: name.trim(),
        building: building.trim(),
        ...position,
        freeSlots: expandSlotGroups(slotGroups),
      };
      // Grouping reorders the slots, which must not count as an edit.
      const initialRoom = room && {
        ...room,
        freeSlots: expandSlotGroups(groupFreeSlots(room.freeSlots)),
      };
      return [saveRecord('room', editedRoom, initialRoom)];
    },
  });
  const { form, values, setValues } = editor;
  const suggestions = suggestBuildings(useRooms() ?? [], values.building);

  function selectBuilding(building: BuildingSuggestion): void {
    const position = values.position ?? building.position;
    setValues({ building: building.name, position });
    mapRef.current?.showPositions([position]);
  }

  function getValidationMessage(): string | undefined {
    if (!values.slotGroups.every(isValidSlotGroup)) return t('editor.timesInvalid');
    return values.position ? undefined : t('editor.positionRequired');
  }

  return (
    <EditorLayout
      presentation="screen"
      title={t(room ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      validationMessage={form.formState.isSubmitted ? getValidationMessage() : undefined}
      onDelete={
        room
          ? () => editor.commitAndClose([deleteRecord('room', room.id)], t('deleted'))
          : undefined
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        maxLength={FIELD_LIMITS.room.name.maxLength}
        requiredMessage={t('editor.nameRequired')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('building')}
      />
      <FormTextField
        control={form.control}
        name="building"
        label={t('editor.building')}
        maxLength={FIELD_LIMITS.room.building.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((building) => (
            <Chip
              key={building.name}
              icon={Building}
              label={building.name}
              onPress={() => selectBuilding(building)}
            />
          ))}
        </ChipGroup>
      )}
      <SlotGroupsField
        value={values.slotGroups}
        onChange={(slotGroups) => setValues({ slotGroups })}
      />
      <DeferredContent>
        <PositionField
          mapRef={mapRef}
          roomName={values.name}
          value={values.position}
          onChange={(position) => setValues({ position })}
        />
      </DeferredContent>
    </EditorLayout>
  );
}
