import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { Section } from '../../components/Section';
import type { Grade } from '../../domain/records/records';
import { getYearText } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

const PAGE_SIZE = 12;

const GradeRow = memo(function GradeRow({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDate, formatNumber } = useFormatter();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const currentYear = getYearText(useToday());
  const { icon, tint } = getSubject(grade.subjectId);
  const title = grade.title || t('untitled');
  const scoreText = formatNumber(grade.score);
  const details = joinDetails(
    formatDate(grade.date, grade.date.startsWith(currentYear) ? 'dayMonth' : 'shortDayMonthYear'),
    t('weightValue', { weight: formatNumber(grade.weight) }),
  );

  return (
    <ListRow
      title={title}
      subtitle={details}
      leading={<IconTile icon={icon} tint={tint} />}
      trailing={<AppText variant="title">{scoreText}</AppText>}
      spokenLabel={joinSpoken(title, scoreText, details)}
      onPress={() => navigation.navigate('GradeEditor', { gradeId: grade.id })}
    />
  );
});

/** Takes `grades` oldest first and shows them newest first, a page at a time. */
export function GradeList({ grades }: { grades: Grade[] }): ReactElement {
  const { t } = useTranslation('grades');

  return (
    <Section title={t('results')}>
      <PagedListCard
        items={[...grades].reverse()}
        pageSize={PAGE_SIZE}
        renderItem={(grade) => <GradeRow key={grade.id} grade={grade} />}
      />
    </Section>
  );
}
