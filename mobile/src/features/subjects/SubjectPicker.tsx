import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { Section } from '../../components/Section';
import { useSubjectLookup, useSubjects } from './SubjectsProvider';
import { useCreateSubject } from './useCreateSubject';

type SubjectPickerProps = {
  value: string | null;
  /** Receives `null` when the selected subject is tapped again. */
  onChange: (subjectId: string | null) => void;
  errorMessage?: string;
};

export function SubjectPicker({ value, onChange, errorMessage }: SubjectPickerProps): ReactElement {
  const { t } = useTranslation('subjects');
  const subjects = useSubjects();
  const getSubject = useSubjectLookup();
  const createSubject = useCreateSubject(onChange);

  return (
    <Section title={t('subject')}>
      <ChipGroup>
        {subjects.map(({ id }) => {
          const { name, icon, tint } = getSubject(id);
          return (
            <Chip
              key={id}
              label={name}
              icon={icon}
              tint={tint}
              isSelected={id === value}
              onPress={() => onChange(id === value ? null : id)}
            />
          );
        })}
        <Chip
          label={t('newShort')}
          spokenLabel={t('editor.newTitle')}
          icon={Plus}
          tint="neutral"
          onPress={createSubject}
        />
      </ChipGroup>
      <ValidationMessage message={errorMessage} />
    </Section>
  );
}
