import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeFields } from '../../../components/form/RangeFields';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { DateRange } from '../../../domain/time/localDate';
import { getClassRange } from '../../../domain/timetable/classes';
import { RotationWeekField } from '../semesters/RotationWeekField';
import { useSemesterPrompt } from '../semesters/useSemesterPrompt';
import { useTimetableFormatter } from '../useTimetableFormatter';
import type { TimetableRecords } from '../useTimetableRecords';
import type { ClassValues } from './classValues';

type ClassDateFieldsProps = {
  records: TimetableRecords;
  values: ClassValues;
  isNewSemester: boolean;
  onChange: (values: Partial<ClassValues>) => void;
};

/** The semester of a class, its rotation week and the class's own dates. */
export function ClassDateFields({
  records: { semesters, holidays },
  values,
  isNewSemester,
  onChange,
}: ClassDateFieldsProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { formatSemesterName, formatRangeWithYear } = useTimetableFormatter();
  const requestSemester = useSemesterPrompt(semesters);
  const { semester } = values;
  const hasOwnRange = values.startDate !== null || values.endDate !== null;

  function changeOwnRange(range: DateRange | null): void {
    onChange({ startDate: range?.start ?? null, endDate: range?.end ?? null });
  }

  async function chooseSemester(): Promise<void> {
    const chosenSemester = await requestSemester(semester.id);
    if (chosenSemester) onChange({ semester: chosenSemester, startDate: null, endDate: null });
  }

  return (
    <Section title={t('class.dates')}>
      <ListCard>
        {!isNewSemester && (
          <ListRow
            title={formatSemesterName(semester)}
            subtitle={formatRangeWithYear(semester)}
            onPress={semesters.length > 1 ? chooseSemester : undefined}
          />
        )}
        {values.rotation !== 'all' && (
          <RotationWeekField
            semester={semester}
            holidays={holidays}
            onChange={(rotationAnchorDate) =>
              onChange({ semester: { ...semester, rotationAnchorDate } })
            }
          />
        )}
        <SwitchRow
          title={t('class.ownDates')}
          isOn={hasOwnRange}
          onChange={(isOn) => changeOwnRange(isOn ? semester : null)}
        />
      </ListCard>
      {hasOwnRange && (
        <DateRangeFields value={getClassRange(values, semester)} onChange={changeOwnRange} />
      )}
    </Section>
  );
}
