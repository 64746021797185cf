import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { joinSpoken } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import { useCreateSubject } from '../../subjects/SubjectPicker';
import { useSubjectLookup, useSubjects } from '../../subjects/SubjectsProvider';
import { NO_SUBJECT_ID } from './classValues';

type SubjectFieldProps = { value: string; onChange: (subjectId: string) => void };

export function SubjectField({ value, onChange }: SubjectFieldProps): ReactElement {
  const { t } = useTranslation(['subjects', 'timetable']);
  const { requestChoice } = usePrompts();
  const subjects = useSubjects();
  const getSubject = useSubjectLookup();
  const createSubject = useCreateSubject(onChange);
  const subject = value === NO_SUBJECT_ID ? null : getSubject(value);
  const title = subject?.name ?? t('timetable:class.chooseSubject');

  async function chooseSubject(): Promise<void> {
    const subjectOptions = subjects.map(({ id }) => {
      const { name, icon, tint } = getSubject(id);
      return { value: id, label: name, icon, tint };
    });
    const subjectId = await requestChoice<string | null>({
      title: t('subject'),
      options: [
        ...subjectOptions,
        { value: null, label: t('editor.newTitle'), icon: Plus, tint: 'neutral' },
      ],
      selectedValue: value,
    });
    if (subjectId === null) createSubject();
    else if (subjectId) onChange(subjectId);
  }

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subject ? t('subject') : undefined}
        spokenLabel={joinSpoken(subject && t('subject'), title)}
        leading={<IconTile icon={subject?.icon ?? BookOpen} tint={subject?.tint} />}
        onPress={subjects.length === 0 ? createSubject : chooseSubject}
      />
    </ListCard>
  );
}
