import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { IconPicker } from '../../components/form/IconPicker';
import { RoundToggle } from '../../components/form/RoundToggle';
import { Icon } from '../../components/Icon';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Subject } from '../../domain/records/records';
import { suggestSubjectColor, suggestSubjectIcon } from '../../domain/subjects/suggestSubjectStyle';
import { foldText } from '../../domain/text/foldText';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { TINT_NAMES } from '../../theme/tints';
import { useEditor } from '../data/useEditor';
import { SUBJECT_ICONS } from './subjectIcons';
import { toSubjectAppearance, useSubjects } from './SubjectsProvider';
import { useSubjectDeletion } from './useSubjectDeletion';

/** The icon follows the name until one is chosen. */
type SubjectValues = { name: string; color: string; chosenIcon: string | null };

type SubjectEditorProps = { subject: Subject | null; newSubjectId?: string };

export function SubjectEditor({ subject, newSubjectId }: SubjectEditorProps): ReactElement {
  const { t } = useTranslation('subjects');
  const { tints } = useTheme();
  const { generateId } = useServices();
  const otherSubjects = useSubjects().filter(({ id }) => id !== subject?.id);
  const requestDeletion = useSubjectDeletion();

  const editor = useEditor<SubjectValues>({
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? suggestSubjectColor(otherSubjects),
      chosenIcon: subject?.icon ?? null,
    },
    buildChanges: ({ name, color, chosenIcon }) => {
      const baseSubject = subject ?? { id: newSubjectId ?? generateId(), targetGrade: null };
      return [
        saveRecord(
          'subject',
          {
            ...baseSubject,
            name: name.trim(),
            color,
            icon: chosenIcon ?? suggestSubjectIcon(name),
          },
          subject,
        ),
      ];
    },
  });
  const { name, color, chosenIcon } = editor.values;
  const icon = chosenIcon ?? suggestSubjectIcon(name);

  async function deleteSubject(existingSubject: Subject): Promise<void> {
    const changes = await requestDeletion(existingSubject);
    if (changes) await editor.commitAndClose(changes, t('delete.done'));
  }

  return (
    <EditorLayout
      title={t(subject ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      onDelete={subject ? () => deleteSubject(subject) : undefined}
    >
      <FormTextField
        control={editor.form.control}
        name="name"
        label={t('editor.name')}
        maxLength={FIELD_LIMITS.subject.name.maxLength}
        requiredMessage={t('editor.nameRequired')}
        validate={(text) =>
          otherSubjects.some((other) => foldText(other.name) === foldText(text))
            ? t('editor.nameTaken')
            : undefined
        }
        autoFocus={!subject}
        onSubmitEditing={editor.save}
      />
      <Section title={t('editor.color')}>
        <Row gap="xs" justify="space-between">
          {TINT_NAMES.map((tint) => (
            <RoundToggle
              key={tint}
              role="radio"
              label={t(`colors.${tint}`)}
              isSelected={tint === color}
              backgroundColor={tints[tint].container}
              onPress={() => editor.setValues({ color: tint })}
            >
              <Icon
                icon={tint === color ? Check : toSubjectAppearance({ name, icon, color }).icon}
                size={17}
                color={tints[tint].content}
                strokeWidth={tint === color ? 3 : undefined}
              />
            </RoundToggle>
          ))}
        </Row>
      </Section>
      <Section title={t('editor.icon')}>
        <IconPicker
          icons={SUBJECT_ICONS}
          getLabel={(key) => t(`icons.${key}`)}
          value={icon}
          onChange={(key) => editor.setValues({ chosenIcon: key })}
        />
      </Section>
    </EditorLayout>
  );
}
