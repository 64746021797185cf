import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { joinSpoken } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useSubjectLookup } from '../../subjects/SubjectsProvider';
import { useSubjectPrompt } from '../../subjects/useSubjectPrompt';
import { NO_SUBJECT_ID } from './classValues';

type SubjectFieldProps = { value: string; onChange: (subjectId: string) => void };

export function SubjectField({ value, onChange }: SubjectFieldProps): ReactElement {
  const { t } = useTranslation(['subjects', 'timetable']);
  const getSubject = useSubjectLookup();
  const chooseSubject = useSubjectPrompt(onChange, value);
  const subject = value === NO_SUBJECT_ID ? null : getSubject(value);
  const title = subject?.name ?? t('timetable:class.chooseSubject');

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subject ? t('subject') : undefined}
        spokenLabel={joinSpoken(subject && t('subject'), title)}
        leading={<IconTile icon={subject?.icon ?? BookOpen} tint={subject?.tint} />}
        onPress={chooseSubject}
      />
    </ListCard>
  );
}
