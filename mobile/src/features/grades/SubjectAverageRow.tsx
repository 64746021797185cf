import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { calculateAverage } from '../../domain/grades/averages';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup, useSubjects } from '../subjects/SubjectsProvider';
import type { GradeSummary } from './useGrades';

type SubjectAverageRowProps = {
  subjectId: string | null;
  summaries: GradeSummary[];
  /** `title` and `icon` default to the subject's own. */
  title?: string;
  icon?: LucideIcon;
};

export function SubjectAverageRow({
  subjectId,
  summaries,
  title,
  icon,
}: SubjectAverageRowProps): ReactElement {
  const { t } = useTranslation(['grades', 'subjects']);
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const appearance = getSubject(subjectId);
  const target = useSubjects().find(({ id }) => id === subjectId)?.targetGrade ?? null;
  const summary = summaries.find((candidate) => candidate.subjectId === subjectId);
  const average = summary ? calculateAverage(summary) : null;
  const averageText = average !== null && formatNumber(average);
  const details = joinDetails(
    summary ? t('subjects:count.grades', { count: summary.gradeCount }) : t('noGrades'),
    target !== null && t('targetValue', { score: formatNumber(target) }),
  );

  return (
    <ListRow
      title={title ?? appearance.name}
      subtitle={details}
      leading={<IconTile icon={icon ?? appearance.icon} tint={appearance.tint} />}
      trailing={averageText && <AppText variant="title">{averageText}</AppText>}
      spokenLabel={joinSpoken(title ?? appearance.name, averageText, details)}
      onPress={() => navigation.navigate('SubjectGrades', { subjectId })}
    />
  );
}
