import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import type { Semester } from '../../../domain/records/records';
import { isWeekend, listWeekdays } from '../../../domain/time/localDate';
import type { Rotation } from '../../../domain/timetable/classes';
import type { CellValue, GridCell } from '../../../domain/timetable/gridChanges';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { RotationControl } from '../RotationControl';
import type { TimetableRecords } from '../useTimetableRecords';
import { CellValueFields } from './CellValueFields';
import { PeriodGrid } from './PeriodGrid';
import { useGrid } from './useGrid';
import { useOpenCell } from './useOpenCell';
import { usePeriods } from './usePeriods';

type GridEditorProps = { semester: Semester; records: TimetableRecords };

export function GridEditor({ semester, records }: GridEditorProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { firstWeekday } = useFormatter();
  const [cellValue, setCellValue] = useState<CellValue | null>(null);
  const [rotation, setRotation] = useState<Rotation>('all');
  const [showsWeekend, setShowsWeekend] = useState(false);
  const { classes, allClasses, toggleCell, copyWeek, movePeriod } = useGrid(semester, records);
  const { periods, retainPeriod, addPeriod, editPeriod } = usePeriods(classes, movePeriod);
  const openCell = useOpenCell(semester, classes);

  const usedWeekdays = classes.flatMap(({ weekdays }) => weekdays);
  const visibleWeekdays = listWeekdays(firstWeekday).filter(
    (weekday) => !isWeekend(weekday) || showsWeekend || usedWeekdays.includes(weekday),
  );
  const canCopyWeek = rotation !== 'all' && classes.some((other) => other.rotation === 'A');
  const addPeriodAction = { icon: Plus, label: t('grid.addPeriod'), onPress: addPeriod };

  function handleCellPress(cell: GridCell): void {
    if (!cellValue) {
      void openCell(cell);
      return;
    }
    Keyboard.dismiss();
    retainPeriod(cell.period);
    toggleCell(cell, { ...cellValue, room: cellValue.room.trim() });
  }

  if (periods.length === 0) {
    return <EmptyState icon={Clock} title={t('grid.noPeriods')} actions={[addPeriodAction]} />;
  }
  return (
    <>
      <CellValueFields classes={allClasses} value={cellValue} onChange={setCellValue} />
      <RotationControl label={t('grid.weeks')} value={rotation} onChange={setRotation} />
      <PeriodGrid
        weekdays={visibleWeekdays}
        periods={periods}
        rotation={rotation}
        classes={classes}
        isSubjectSelected={cellValue !== null}
        onPressCell={handleCellPress}
        onPressPeriod={editPeriod}
      />
      <ChipGroup>
        <Chip {...addPeriodAction} />
        {canCopyWeek && <Chip icon={Copy} label={t('grid.copyWeek')} onPress={copyWeek} />}
        <Chip
          icon={CalendarDays}
          label={t('grid.weekend')}
          selectionRole="checkbox"
          isSelected={showsWeekend}
          onPress={() => setShowsWeekend(!showsWeekend)}
        />
      </ChipGroup>
    </>
  );
}
