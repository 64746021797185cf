import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { joinSpoken } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Class, ClassException } from '../../../domain/records/records';
import type { LocalDate } from '../../../domain/time/localDate';
import { restoreOccurrence } from '../../../domain/timetable/classChanges';
import { createOccurrence } from '../../../domain/timetable/expandClassOccurrences';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useCommitChanges } from '../../data/useCommitChanges';
import { useTimetableFormatter } from '../useTimetableFormatter';

type ExceptionListProps = { timetableClass: Class; exceptions: ClassException[] };

export function ExceptionList({
  timetableClass,
  exceptions,
}: ExceptionListProps): ReactElement | null {
  const { t } = useTranslation(['timetable', 'schedule']);
  const { formatDate } = useFormatter();
  const { formatOccurrenceDetails } = useTimetableFormatter();
  const commitChanges = useCommitChanges();

  function restoreDate(originalDate: LocalDate): Promise<boolean> {
    return commitChanges([restoreOccurrence({ timetableClass, exceptions, originalDate })], {
      undoMessage: t('occurrence.restored'),
    });
  }

  if (exceptions.length === 0) return null;
  return (
    <Section title={t('occurrence.changes')}>
      <ListCard>
        {exceptions.map((exception) => (
          <ListRow
            key={exception.id}
            title={formatDate(exception.date)}
            subtitle={
              exception.kind === 'cancelled'
                ? t('schedule:status.cancelled')
                : formatOccurrenceDetails(
                    createOccurrence(timetableClass, exception.date, exception),
                  )
            }
            trailingControl={
              <IconButton
                icon={RotateCcw}
                label={joinSpoken(t('occurrence.restore'), formatDate(exception.date))}
                onPress={() => restoreDate(exception.date)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
