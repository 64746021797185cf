import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { sumGrades } from '../../domain/grades/averages';
import {
  buildForecast,
  isReachableOnlyByAllRemaining,
  type Forecast,
} from '../../domain/grades/neededScore';
import type { Deadline } from '../../domain/records/records';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useOutstandingDeadlines } from '../deadlines/useDeadlines';
import { useSubjectLookup, useSubjects } from '../subjects/SubjectsProvider';
import type { GradeSummary } from './useGrades';
import { useNeededScoreMessage } from './useNeededScoreMessage';

type NextTest = { exam: Deadline; forecast: Forecast };

function NextTestRow({ exam, forecast }: NextTest): ReactElement {
  const navigation = useNavigation();
  const { formatCountdown } = useDeadlineFormatter();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(exam.subjectId);
  const scope = isReachableOnlyByAllRemaining(forecast) ? 'allRemaining' : 'nextTest';
  const message = useNeededScoreMessage(forecast, scope);

  return (
    <ListRow
      title={message}
      subtitle={joinDetails(name, formatCountdown(exam.dueAt))}
      leading={<IconTile icon={icon} tint={tint} />}
      onPress={() => navigation.navigate('SubjectGrades', { subjectId: exam.subjectId })}
    />
  );
}

/** The needed score of each subject that has a target and a weighted exam, nearest exam first. */
export function NextTestList({ summaries }: { summaries: GradeSummary[] }): ReactElement | null {
  const { t } = useTranslation('grades');
  const subjects = useSubjects();
  const deadlines = useOutstandingDeadlines() ?? [];
  const nextTests = subjects.flatMap(({ id, targetGrade }): NextTest[] => {
    if (targetGrade === null) return [];
    const forecast = buildForecast({
      totals: summaries.find(({ subjectId }) => subjectId === id) ?? sumGrades([]),
      target: targetGrade,
      deadlines: deadlines.filter(({ subjectId }) => subjectId === id),
    });
    return forecast.nextExam?.weight ? [{ exam: forecast.nextExam, forecast }] : [];
  });

  if (nextTests.length === 0) return null;
  return (
    <Section title={t('overview.nextTests')}>
      <ListCard>
        {sortBy(nextTests, ({ exam }) => exam.dueAt).map((nextTest) => (
          <NextTestRow key={nextTest.exam.id} {...nextTest} />
        ))}
      </ListCard>
    </Section>
  );
}
