import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { groupDeadlinesBySubject } from '../../domain/deadlines/groupDeadlinesBySubject';
import type { Deadline } from '../../domain/records/records';
import { useNow } from '../../services/useClock';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useSubjectLookup, useSubjects } from './SubjectsProvider';

export const SubjectList = memo(function SubjectList({
  outstandingDeadlines,
}: {
  outstandingDeadlines: Deadline[];
}): ReactElement {
  const { t } = useTranslation('subjects');
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const { formatCountdown } = useDeadlineFormatter();
  const groups = groupDeadlinesBySubject(useSubjects(), outstandingDeadlines, useNow());

  return (
    <Section title={t('subjects')}>
      {groups.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title={t('empty')}
          actions={[
            {
              label: t('editor.newTitle'),
              icon: Plus,
              onPress: () => navigation.navigate('SubjectEditor', {}),
            },
          ]}
        />
      )}
      <ListCard>
        {groups.map(({ subjectId, deadlines, nextDeadline }) => {
          const { name, icon, tint } = getSubject(subjectId);
          return (
            <ListRow
              key={subjectId}
              title={name}
              subtitle={
                deadlines.length > 0
                  ? t('count.deadlines', { count: deadlines.length })
                  : t('nothingDue')
              }
              leading={<IconTile icon={icon} tint={tint} />}
              badge={nextDeadline && { label: formatCountdown(nextDeadline.dueAt), tint }}
              onPress={() => navigation.navigate('Subject', { subjectId })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
});
