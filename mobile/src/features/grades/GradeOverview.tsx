import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DeferredContent } from '../../components/DeferredContent';
import { HighlightCard } from '../../components/HighlightCard';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { calculateOverallAverage } from '../../domain/grades/averages';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjects } from '../subjects/SubjectsProvider';
import { NextTestList } from './NextTestList';
import { SubjectAverageRow } from './SubjectAverageRow';
import type { GradeSummary } from './useGrades';

export function GradeOverview({ summaries }: { summaries: GradeSummary[] }): ReactElement {
  const { t } = useTranslation(['grades', 'subjects']);
  const { formatNumber } = useFormatter();
  const subjects = useSubjects();
  const average = calculateOverallAverage(summaries);

  return (
    <>
      {average !== null && (
        <HighlightCard overline={t('overview.average')}>
          <AppText variant="display">{formatNumber(average)}</AppText>
          <AppText variant="caption">
            {t('subjects:count.grades', { count: sumBy(summaries, 'gradeCount') })}
          </AppText>
        </HighlightCard>
      )}
      <Section title={t('subjects:subjects')}>
        <ListCard>
          {subjects.map(({ id }) => (
            <SubjectAverageRow key={id} subjectId={id} summaries={summaries} />
          ))}
          {summaries.some(({ subjectId }) => subjectId === null) && (
            <SubjectAverageRow subjectId={null} summaries={summaries} />
          )}
        </ListCard>
      </Section>
      <DeferredContent>
        <NextTestList summaries={summaries} />
      </DeferredContent>
    </>
  );
}
