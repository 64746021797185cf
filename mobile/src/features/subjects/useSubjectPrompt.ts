import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { useSubjectLookup, useSubjects } from './SubjectsProvider';
import { useCreateSubject } from './useCreateSubject';

/** Returns the function that asks for an existing or a new subject. */
export function useSubjectPrompt(
  onChange: (subjectId: string) => void,
  selectedValue?: string,
): () => Promise<void> {
  const { t } = useTranslation('subjects');
  const { requestChoice } = usePrompts();
  const subjects = useSubjects();
  const getSubject = useSubjectLookup();
  const createSubject = useCreateSubject(onChange);

  return async () => {
    if (subjects.length === 0) return createSubject();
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
      selectedValue,
    });
    if (subjectId === null) createSubject();
    else if (subjectId) onChange(subjectId);
  };
}
