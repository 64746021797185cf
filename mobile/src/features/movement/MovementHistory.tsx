import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList } from '../../components/CardSectionList';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { resolveKind, type MovementWeek } from '../../domain/movement/movements';
import type { Movement } from '../../domain/records/records';
import { isDateInRange, type DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { KIND_STYLES } from './kindStyles';

const MovementRow = memo(function MovementRow({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation('movement');
  const navigation = useNavigation();
  const { formatDuration, formatRelativeDate } = useFormatter();
  const today = useToday();
  const kind = resolveKind(movement.kind);

  return (
    <ListRow
      title={t(`kinds.${kind}`)}
      subtitle={upperFirst(formatRelativeDate(movement.date, today, 'shortWeekdayDayMonth'))}
      value={formatDuration(movement.minutes)}
      leading={<IconTile {...KIND_STYLES[kind]} />}
      onPress={() => navigation.navigate('MovementEditor', { movementId: movement.id, kind })}
    />
  );
});

type MovementHistoryProps = {
  weeks: MovementWeek[];
  header: ReactElement;
  onEndReached: () => void;
};

export function MovementHistory({
  weeks,
  header,
  onEndReached,
}: MovementHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration } = useFormatter();
  const today = useToday();
  // Only the latest week fits under the header, so the others follow the first frame.
  const weekCount = useDeferredValue(Infinity, 1);

  function formatWeek(week: DateRange): string {
    if (isDateInRange(today, week)) return t('time.thisWeek');
    const year = week.end.slice(0, 4);
    return joinDetails(formatDateRange(week), !today.startsWith(year) && year);
  }

  return (
    <CardSectionList
      header={header}
      onEndReached={weekCount === Infinity ? onEndReached : undefined}
      sections={weeks.slice(0, weekCount).map(({ week, movements }) => ({
        key: week.start,
        title: formatWeek(week),
        detail: formatDuration(sumBy(movements, 'minutes')),
        items: movements,
      }))}
      renderItem={(movement) => <MovementRow movement={movement} />}
    />
  );
}
