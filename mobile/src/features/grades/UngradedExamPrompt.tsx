import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { PromptCard } from '../../components/PromptCard';
import type { Deadline } from '../../domain/records/records';
import { getDatePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useEntitlement } from '../plus/useEntitlement';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import type { GradeDefaults } from './useGradeEditor';
import { useUngradedExam } from './useUngradedExam';

function toGradeDefaults({ id, subjectId, title, weight, dueAt }: Deadline): GradeDefaults {
  return {
    deadlineId: id,
    subjectId: subjectId ?? undefined,
    title,
    weight,
    date: getDatePart(dueAt),
  };
}

export const UngradedExamPrompt = memo(function UngradedExamPrompt(): ReactElement | null {
  const { t } = useTranslation('grades');
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const getSubject = useSubjectLookup();
  const { plus } = useEntitlement();
  const { exam, dismissExam } = useUngradedExam();

  if (!plus || !exam) return null;
  const { name, icon, tint } = getSubject(exam.subjectId);
  return (
    <PromptCard
      title={t('prompt.title', { title: exam.title })}
      subtitle={joinDetails(name, formatRelativeDate(getDatePart(exam.dueAt), today))}
      leading={<IconTile icon={icon} tint={tint} />}
      trailingControl={
        <IconButton
          variant="plain"
          icon={X}
          label={t('prompt.dismiss')}
          onPress={() => dismissExam(exam.id)}
        />
      }
      action={{
        label: t('prompt.record'),
        onPress: () => navigation.navigate('GradeEditor', toGradeDefaults(exam)),
      }}
    />
  );
});
