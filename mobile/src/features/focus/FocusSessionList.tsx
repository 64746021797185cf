import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { Section } from '../../components/Section';
import type { FocusSession } from '../../domain/records/records';
import { toLocalDate } from '../../domain/time/localDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

const PAGE_SIZE = 5;

function FocusSessionRow({ session }: { session: FocusSession }): ReactElement {
  const { formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(session.subjectId);
  const startedAt = new Date(session.startedAt);
  const details = [
    formatRelativeDate(toLocalDate(startedAt), today, 'shortWeekdayDayMonth'),
    formatTime(toLocalTime(startedAt)),
    formatDuration(session.minutes),
  ];

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(...details)}
      leading={<IconTile icon={icon} tint={tint} />}
      spokenLabel={joinSpoken(name, ...details)}
      onPress={() => navigation.navigate('FocusSessionEditor', { sessionId: session.id })}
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
