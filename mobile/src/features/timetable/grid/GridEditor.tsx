import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DeferredContent } from '../../../components/DeferredContent';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import type { Semester } from '../../../domain/records/records';
import { isWeekend, listWeekdays } from '../../../domain/time/localDate';
import {
  calculateTimetableAgeDays,
  listPreviousClasses,
  type Rotation,
} from '../../../domain/timetable/classes';
import type { CellValue, GridCell } from '../../../domain/timetable/gridChanges';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useToday } from '../../../services/useClock';
import { RotationControl } from '../RotationControl';
import type { TimetableRecords } from '../useTimetableRecords';
import { CellValueFields } from './CellValueFields';
import { EmptyGrid } from './EmptyGrid';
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
  const today = useToday();
  const { classes, allClasses, keepsPastDates, ...actions } = useGrid(semester, records);
  // An empty semester starts with the periods of the previous one, and offers its classes.
  const previousClasses =
    classes.length === 0 ? listPreviousClasses(allClasses, records.semesters, semester) : [];
  const { periods, retainPeriod, addPeriod, editPeriod } = usePeriods(
    classes,
    previousClasses,
    actions.movePeriod,
  );
  const openCell = useOpenCell(semester, classes, keepsPastDates);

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
    actions.toggleCell(cell, { ...cellValue, room: cellValue.room.trim() });
  }

  if (periods.length === 0) {
    return <EmptyGrid actions={[addPeriodAction]} />;
  }
  return (
    <>
      {previousClasses.length > 0 && cellValue === null && (
        <Notice
          icon={Copy}
          message={t('grid.sameClasses')}
          action={{
            label: t('grid.copyClasses'),
            onPress: () => actions.copyClasses(previousClasses),
          }}
        />
      )}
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
        {canCopyWeek && <Chip icon={Copy} label={t('grid.copyWeek')} onPress={actions.copyWeek} />}
        <Chip
          icon={CalendarDays}
          label={t('grid.weekend')}
          selectionRole="checkbox"
          isSelected={showsWeekend}
          onPress={() => setShowsWeekend(!showsWeekend)}
        />
      </ChipGroup>
      {(keepsPastDates || calculateTimetableAgeDays(allClasses, semester, today) > 0) && (
        <DeferredContent>
          <ListCard>
            <SwitchRow
              title={t('grid.keepPast')}
              subtitle={t(keepsPastDates ? 'grid.keepPastOn' : 'grid.keepPastOff')}
              isOn={keepsPastDates}
              onChange={actions.setKeepsPastDates}
            />
          </ListCard>
        </DeferredContent>
      )}
    </>
  );
}
