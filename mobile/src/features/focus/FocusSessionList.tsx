import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { Section } from '../../components/Section';
import { deleteRecord } from '../../domain/records/changes';
import type { FocusSession } from '../../domain/records/records';
import { toLocalDate } from '../../domain/time/localDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

const PAGE_SIZE = 5;

function FocusSessionRow({ session }: { session: FocusSession }): ReactElement {
  const { t } = useTranslation('focus');
  const { formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const commitChanges = useCommitChanges();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(session.subjectId);
  const startedAt = new Date(session.startedAt);
  const details = [
    formatRelativeDate(toLocalDate(startedAt), today, 'shortWeekdayDayMonth'),
    formatTime(toLocalTime(startedAt)),
    formatDuration(session.minutes),
  ];

  function deleteSession(): void {
    void commitChanges([deleteRecord('focusSession', session.id)], {
      undoMessage: t('sessions.deleted'),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(...details)}
      leading={<IconTile icon={icon} tint={tint} />}
      trailingControl={
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('sessions.delete', { description: joinSpoken(name, ...details) })}
          onPress={deleteSession}
        />
      }
    />
  );
}

export function FocusSessionList({ sessions }: { sessions: FocusSession[] }): ReactElement {
  const { t } = useTranslation('focus');
  return (
    <Section title={t('sessions.title')}>
      <PagedListCard
        items={sessions}
        pageSize={PAGE_SIZE}
        renderItem={(session) => <FocusSessionRow key={session.id} session={session} />}
      />
    </Section>
  );
}
