import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/form/Checkbox';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { updateRecord } from '../../domain/records/changes';
import type { Deadline } from '../../domain/records/records';
import { useCommitChanges } from '../data/useCommitChanges';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { useDeadlineFormatter } from './useDeadlineFormatter';

export const DEADLINE_ICONS = { exam: Flag, assignment: FileText };

type DeadlineRowProps = {
  deadline: Deadline;
  /** What follows the kind in the subtitle. */
  detail?: 'subject' | 'dueDate';
};

export const DeadlineRow = memo(function DeadlineRow({
  deadline,
  detail = 'subject',
}: DeadlineRowProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();
  const { formatCountdown, formatDue } = useDeadlineFormatter();
  const getSubject = useSubjectLookup();
  const subject = getSubject(deadline.subjectId);
  const isDone = deadline.status === 'done';

  function changeStatus(isChecked: boolean): void {
    void commitChanges(
      [updateRecord('deadline', deadline.id, { status: isChecked ? 'done' : 'open' })],
      {
        undoMessage: isChecked ? t('markedDone') : undefined,
      },
    );
  }

  return (
    <ListRow
      title={deadline.title}
      subtitle={joinDetails(
        t(`kind.${deadline.kind}`),
        detail === 'subject' ? subject.name : formatDue(deadline, 'shortDayMonth'),
      )}
      leading={
        <IconTile
          icon={detail === 'subject' ? subject.icon : DEADLINE_ICONS[deadline.kind]}
          tint={subject.tint}
        />
      }
      badge={isDone ? undefined : { label: formatCountdown(deadline.dueAt) }}
      trailingControl={
        deadline.kind === 'assignment' && (
          <Checkbox
            label={t('doneLabel', { title: deadline.title })}
            isChecked={isDone}
            onChange={changeStatus}
          />
        )
      }
      isStruckThrough={isDone}
      onPress={() => navigation.navigate('DeadlineEditor', { deadlineId: deadline.id })}
    />
  );
});
