import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { sumGrades } from '../../domain/grades/averages';
import { buildForecast } from '../../domain/grades/neededScore';
import type { Deadline, Grade, Subject } from '../../domain/records/records';
import { parsePercentage } from '../../domain/text/parsePercentage';
import { toSubjectAppearance } from '../subjects/SubjectsProvider';
import { ForecastCard } from './ForecastCard';
import { MissingTargetCard } from './MissingTargetCard';
import { TrendCard } from './TrendCard';

type SubjectProgressProps = { subject: Subject; grades: Grade[]; outstandingDeadlines: Deadline[] };

/** The needed score and the trend, which both follow a weight that is typed on the card. */
export function SubjectProgress({
  subject,
  grades,
  outstandingDeadlines,
}: SubjectProgressProps): ReactElement {
  const navigation = useNavigation();
  const [weightText, setWeightText] = useState<string | null>(null);
  const editTarget = (): void =>
    navigation.navigate('TargetGradeEditor', { subjectId: subject.id });
  const forecast =
    subject.targetGrade === null
      ? null
      : buildForecast({
          totals: sumGrades(grades),
          target: subject.targetGrade,
          deadlines: outstandingDeadlines.filter(({ subjectId }) => subjectId === subject.id),
          weightOverride: parsePercentage(weightText ?? ''),
        });

  return (
    <>
      {forecast ? (
        <ForecastCard
          forecast={forecast}
          weightText={weightText}
          onWeightTextChange={setWeightText}
          onEditTarget={editTarget}
        />
      ) : (
        <MissingTargetCard onEditTarget={editTarget} />
      )}
      {grades.length > 0 && (
        <TrendCard grades={grades} forecast={forecast} tint={toSubjectAppearance(subject).tint} />
      )}
    </>
  );
}
