import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../components/form/Checkbox';
import { IconTile } from '../../../components/IconTile';
import { joinDetails, joinSpoken } from '../../../components/joinText';
import { ListRow } from '../../../components/ListRow';
import type { EntryGroup } from '../../../domain/import/plan/buildImportPlan';
import type { Subject } from '../../../domain/records/records';
import { toSubjectAppearance } from '../../subjects/SubjectsProvider';
import { useEntryFormatter } from './useEntryFormatter';

type GroupRowProps = {
  group: EntryGroup;
  subject: Subject | undefined;
  onChange: (group: EntryGroup) => void;
  onPress: () => void;
};

export function GroupRow({ group, subject, onChange, onPress }: GroupRowProps): ReactElement {
  const { t } = useTranslation('calendarImport');
  const { formatStart, formatPeriod } = useEntryFormatter();
  const { title, kind, entries } = group;
  const appearance = subject && toSubjectAppearance(subject);
  const countText = t(`kindCount.${kind}`, { count: entries.length });
  const subtitle =
    entries.length === 1
      ? joinDetails(t(`kind.${kind}`), ...entries.map(formatStart))
      : joinDetails(countText, formatPeriod(entries, 'shortDayMonth'));

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        <IconTile icon={appearance?.icon ?? CalendarClock} tint={appearance?.tint ?? 'gray'} />
      }
      leadingControl={
        <Checkbox
          label={joinSpoken(title, countText)}
          isChecked={group.isSelected}
          onChange={(isSelected) => onChange({ ...group, isSelected })}
        />
      }
      onPress={onPress}
    />
  );
}
