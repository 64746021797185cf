import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/form/Checkbox';
import { updateRecord } from '../../domain/records/changes';
import type { StudyBlock } from '../../domain/records/records';
import { getTimePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCommitChanges } from '../data/useCommitChanges';

export function BlockCheckbox({
  block,
  title,
}: {
  block: StudyBlock;
  title: string;
}): ReactElement {
  const { t } = useTranslation('revision');
  const { formatTime } = useFormatter();
  const commitChanges = useCommitChanges();
  return (
    <Checkbox
      label={t('doneLabel', { title, time: formatTime(getTimePart(block.start)) })}
      isChecked={block.done}
      onChange={(done) => commitChanges([updateRecord('studyBlock', block.id, { done })])}
    />
  );
}
