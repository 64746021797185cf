import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/layout/StackScreen';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { EventEditor } from '../../features/events/EventEditor';
import type { EventDefaults } from '../../features/events/useEventEditor';

type EventEditorScreenProps = StaticScreenProps<{ eventId?: string } & EventDefaults>;

export function EventEditorScreen({ route }: EventEditorScreenProps): ReactElement {
  const { eventId, ...defaults } = route.params;
  const event = useInitialRecord('calendarEvent', eventId);

  if (event === undefined) return <StackScreen dismissAction="close" />;
  return <EventEditor event={event} defaults={defaults} />;
}
