import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../components/form/Checkbox';
import { joinDetails } from '../../../components/joinText';
import { ListRow } from '../../../components/ListRow';
import { completeChore, reopenChore } from '../../../domain/house/chores';
import type { Chore } from '../../../domain/records/records';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { useCommitChanges } from '../../data/useCommitChanges';
import { useHouse } from '../HouseProvider';
import { MemberAvatar } from '../MemberAvatar';
import { formatRepeatInterval } from './formatRepeatInterval';

export const ChoreRow = memo(function ChoreRow({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation('house');
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const commitChanges = useCommitChanges();
  const { memberIds, getMemberLabel } = useHouse();
  const { title, assigneeId, dueOn, done, repeatIntervalDays } = chore;

  function changeStatus(isDone: boolean): void {
    void commitChanges(isDone ? completeChore(chore, memberIds, today) : reopenChore(chore), {
      undoMessage: t(isDone ? 'chores.completed' : 'chores.reopened'),
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        assigneeId ? getMemberLabel(assigneeId) : t('chores.unassigned'),
        formatRelativeDate(dueOn, today, 'shortWeekdayDayMonth'),
        repeatIntervalDays !== null && !done && formatRepeatInterval(repeatIntervalDays, t),
      )}
      leadingControl={
        <Checkbox
          label={t('chores.doneLabel', { title })}
          isChecked={done}
          onChange={changeStatus}
        />
      }
      trailing={assigneeId ? <MemberAvatar memberId={assigneeId} /> : undefined}
      isStruckThrough={done}
      onPress={() => navigation.navigate('ChoreEditor', { choreId: chore.id })}
    />
  );
});
