import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { IconButton } from '../../components/IconButton';
import { joinSpoken } from '../../components/joinText';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { Column, Row } from '../../components/Stack';
import type { Deadline } from '../../domain/records/records';
import type { ExamRow } from '../../domain/testWeek/examRows';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { spacing } from '../../theme/tokens';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { useSubjectPrompt } from '../subjects/useSubjectPrompt';
import { ExamCell } from './ExamCell';

type ExamRowFieldsProps = {
  row: ExamRow;
  rowNumber: number;
  clashingExam?: Deadline;
  isRemovable: boolean;
  onChange: (fields: Partial<ExamRow>) => void;
  onRemove: () => void;
};

export function ExamRowFields({
  row,
  rowNumber,
  clashingExam,
  isRemovable,
  onChange,
  onRemove,
}: ExamRowFieldsProps): ReactElement {
  const { t } = useTranslation(['testWeek', 'subjects', 'common']);
  const { formatDate, formatTime } = useFormatter();
  const { requestDate, requestTime } = usePrompts();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const pickSubject = useSubjectPrompt((subjectId) => onChange({ subjectId }));
  const subject = row.subjectId ? getSubject(row.subjectId) : undefined;
  const rowLabel = t('row', { number: rowNumber });

  async function pickDate(): Promise<void> {
    const date = await requestDate({
      title: t('common:time.date'),
      value: row.date,
      minDate: today,
    });
    if (date) onChange({ date });
  }

  async function pickTime(): Promise<void> {
    const time = await requestTime({ title: t('common:time.time'), value: row.time });
    if (time) onChange({ time });
  }

  return (
    <Column gap="sm" style={styles.container}>
      <Row style={styles.row}>
        <Row isFlexible isWrapping gap="xs">
          <ExamCell
            text={subject?.name ?? t('subjects:subject')}
            spokenLabel={joinSpoken(rowLabel, t('subjects:subject'), subject?.name)}
            icon={subject?.icon ?? Plus}
            tint={subject?.tint}
            onPress={pickSubject}
            style={styles.subject}
          />
          <Row gap="xs" style={styles.dateTime}>
            <ExamCell
              text={formatDate(row.date, 'shortWeekdayDayMonth')}
              spokenLabel={joinSpoken(rowLabel, t('common:time.date'), formatDate(row.date))}
              tint={subject && 'neutral'}
              onPress={pickDate}
              style={styles.date}
            />
            <ExamCell
              text={formatTime(row.time)}
              spokenLabel={joinSpoken(rowLabel, t('common:time.time'), formatTime(row.time))}
              tint={subject && 'neutral'}
              onPress={pickTime}
              style={styles.time}
            />
          </Row>
        </Row>
        <IconButton
          variant="plain"
          icon={X}
          label={t('removeRow', { number: rowNumber })}
          isDisabled={!isRemovable}
          onPress={onRemove}
        />
      </Row>
      <ValidationMessage message={clashingExam && t('clash', { title: clashingExam.title })} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  row: { marginLeft: -spacing.xs, marginRight: -spacing.md },
  // The date and time wrap below the subject on a narrow screen and with large text.
  subject: { flexGrow: 100, flexBasis: 108 },
  dateTime: { flexGrow: 1, maxWidth: '100%' },
  date: { flexGrow: 1, flexShrink: 1, minWidth: 96, justifyContent: 'center' },
  time: { minWidth: 58, justifyContent: 'center' },
});
