import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StepperRow } from '../../components/form/StepperRow';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { IconTile } from '../../components/IconTile';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Deadline } from '../../domain/records/records';
import { calculateTargetMinutes } from '../../domain/revision/revisionInput';
import { appendRow, updateRow } from '../../domain/testWeek/examRows';
import { useFormatter } from '../../i18n/LocaleProvider';
import { ExamLengthRow } from '../deadlines/ExamLengthRow';
import { ExamRowFields } from './ExamRowFields';
import { useTestWeekEditor } from './useTestWeekEditor';

const WEIGHT_STEP = 5;

export function TestWeekEditor({
  onSaved,
}: {
  onSaved: (exams: Deadline[]) => void;
}): ReactElement {
  const { t } = useTranslation(['testWeek', 'deadlines']);
  const { formatDuration } = useFormatter();
  const { editor, examCount, clashingExams } = useTestWeekEditor(onSaved);
  const { values, setValues } = editor;
  const { rows } = values;
  const isSubjectMissing = editor.form.formState.isSubmitted && examCount === 0;

  return (
    <EditorLayout
      presentation="screen"
      title={t('deadlines:testWeek.label')}
      editor={editor}
      saveLabel={examCount > 0 ? t('save', { count: examCount }) : undefined}
    >
      <AppText variant="caption">{t('introduction')}</AppText>
      {isSubjectMissing && <ValidationMessage message={t('subjectRequired')} />}
      <ListCard>
        {rows.map((row, index) => (
          <ExamRowFields
            key={index}
            row={row}
            rowNumber={index + 1}
            clashingExam={clashingExams[index]}
            isRemovable={rows.length > 1}
            onChange={(fields) => setValues({ rows: updateRow(rows, index, fields) })}
            onRemove={() => setValues({ rows: rows.filter((other) => other !== row) })}
          />
        ))}
        <Button
          variant="text"
          icon={Plus}
          label={t('addRow')}
          onPress={() => setValues({ rows: appendRow(rows) })}
        />
      </ListCard>
      <Section title={t('sharedFields')}>
        <ListCard>
          <ExamLengthRow
            value={values.durationMinutes}
            onChange={(durationMinutes) => setValues({ durationMinutes })}
          />
          <StepperRow
            {...FIELD_LIMITS.deadline.weight}
            title={t('weight')}
            leading={<IconTile icon={Percent} />}
            value={values.weight}
            step={WEIGHT_STEP}
            formatValue={(weight) =>
              t('weightValue', { weight, duration: formatDuration(calculateTargetMinutes(weight)) })
            }
            onChange={(weight) => setValues({ weight })}
          />
        </ListCard>
      </Section>
    </EditorLayout>
  );
}
