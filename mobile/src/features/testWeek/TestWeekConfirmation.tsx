import { StackActions, useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Deadline } from '../../domain/records/records';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

function SavedExamRow({ exam }: { exam: Deadline }): ReactElement {
  const { formatCountdown, formatDue } = useDeadlineFormatter();
  const getSubject = useSubjectLookup();
  const { icon, tint } = getSubject(exam.subjectId);
  return (
    <ListRow
      title={exam.title}
      subtitle={formatDue(exam, 'shortWeekdayDayMonth')}
      leading={<IconTile icon={icon} tint={tint} />}
      badge={{ label: formatCountdown(exam.dueAt), tint }}
    />
  );
}

export function TestWeekConfirmation({ exams }: { exams: Deadline[] }): ReactElement {
  const { t } = useTranslation(['testWeek', 'deadlines', 'common']);
  const navigation = useNavigation();
  const title = t('saved.title', { count: exams.length });
  useAnnouncement(title);

  return (
    <StackScreen
      title={t('deadlines:testWeek.label')}
      dismissAction="close"
      footer={
        <>
          <Button
            label={t('saved.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('RevisionPlan'))}
          />
          <Button variant="text" label={t('common:actions.notNow')} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState icon={CalendarCheck} title={title} message={t('saved.message')} />
      <ListCard>
        {sortBy(exams, 'dueAt').map((exam, index) => (
          <SavedExamRow key={index} exam={exam} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
