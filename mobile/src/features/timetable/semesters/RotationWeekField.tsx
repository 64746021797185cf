import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { ListRow } from '../../../components/ListRow';
import type { Holiday, Semester } from '../../../domain/records/records';
import { getWeekRange, isDateInRange, type LocalDate } from '../../../domain/time/localDate';
import { createRotationLookup, findRotationAnchor } from '../../../domain/timetable/rotation';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';

const WEEK_OPTIONS = [
  { value: 'A', label: 'A' },
  { value: 'B', label: 'B' },
] as const;

type RotationWeekFieldProps = {
  semester: Semester;
  holidays: Holiday[];
  onChange: (rotationAnchorDate: LocalDate) => void;
};

/** The "This week is A / B" row. Outside the semester it asks about the first week. */
export function RotationWeekField({
  semester,
  holidays,
  onChange,
}: RotationWeekFieldProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { firstWeekday, formatDateRange } = useFormatter();
  const today = useToday();
  const date = isDateInRange(today, semester) ? today : semester.start;
  const title = t(date === today ? 'rotation.thisWeek' : 'rotation.firstWeek');

  return (
    <ListRow
      title={title}
      subtitle={formatDateRange(getWeekRange(date, firstWeekday))}
      trailingControl={
        <View style={styles.control}>
          <SegmentedControl
            label={title}
            options={WEEK_OPTIONS}
            value={createRotationLookup(semester, holidays)(date)}
            onChange={(week) =>
              onChange(findRotationAnchor(semester, holidays, { date, week, firstWeekday }))
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 112 },
});
