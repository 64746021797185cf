import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import { HighlightCard } from '../../../components/HighlightCard';
import { Row } from '../../../components/Stack';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  cancelOccurrence,
  getSelectedOccurrence,
  restoreOccurrence,
  type ClassSelection,
} from '../../../domain/timetable/classChanges';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { spacing } from '../../../theme/tokens';
import { useCommitChanges } from '../../data/useCommitChanges';
import { useTimetableFormatter } from '../useTimetableFormatter';

type OccurrenceCardProps = { selection: ClassSelection; isFormDirty: boolean };

/** The selected occurrence and its actions, which are stored at once, apart from the class's form. */
export function OccurrenceCard({ selection, isFormDirty }: OccurrenceCardProps): ReactElement {
  const { t } = useTranslation(['timetable', 'schedule']);
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatOccurrenceDetails } = useTimetableFormatter();
  const commitChanges = useCommitChanges();
  const today = useToday();
  const occurrence = getSelectedOccurrence(selection);
  const { classId, subjectId, originalDate, date, startTime, status } = occurrence;
  const isCancelled = status === 'cancelled';
  const statusLabel = status === 'scheduled' ? null : t(`schedule:status.${status}`);
  useAnnouncement(statusLabel);

  /** Homework is due at a future occurrence, and otherwise at the subject's next class. */
  function addHomework(): void {
    const due = date > today && !isCancelled ? { date, time: startTime } : {};
    const parameters = { kind: 'assignment', subjectId, ...due } as const;
    if (isFormDirty) navigation.navigate('DeadlineEditor', parameters);
    else navigation.dispatch(StackActions.replace('DeadlineEditor', parameters));
  }

  function editOccurrence(focusesRoom: boolean): void {
    navigation.navigate('OccurrenceEditor', { classId, date: originalDate, focusesRoom });
  }

  return (
    <HighlightCard overline={formatDate(originalDate)}>
      <Row gap="sm" isWrapping style={styles.details}>
        <AppText variant="title" style={[styles.text, isCancelled && styles.cancelled]}>
          {formatOccurrenceDetails(occurrence)}
        </AppText>
        {statusLabel && <Badge label={statusLabel} />}
      </Row>
      <ChipGroup>
        <Chip icon={NotebookPen} label={t('occurrence.homework')} onPress={addHomework} />
        {!isCancelled && (
          <>
            <Chip
              icon={CalendarClock}
              label={t('occurrence.move')}
              onPress={() => editOccurrence(false)}
            />
            <Chip
              icon={DoorOpen}
              label={t('occurrence.changeRoom')}
              onPress={() => editOccurrence(true)}
            />
            <Chip
              icon={CalendarX}
              label={t('occurrence.cancel')}
              onPress={() => commitChanges([cancelOccurrence(selection)])}
            />
          </>
        )}
        {status !== 'scheduled' && (
          <Chip
            icon={RotateCcw}
            label={t('occurrence.restore')}
            onPress={() => commitChanges([restoreOccurrence(selection)])}
          />
        )}
      </ChipGroup>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  details: { marginBottom: spacing.sm },
  text: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
