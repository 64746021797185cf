import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxMark } from '../../../components/form/Checkbox';
import { joinDetails, joinSpoken } from '../../../components/joinText';
import { ListRow } from '../../../components/ListRow';
import type { ImportedRecord } from '../../../domain/import/plan/importedRecords';
import { getDatePart } from '../../../domain/time/localTime';
import { useFormatter } from '../../../i18n/LocaleProvider';

type MissingRecordRowProps = { record: ImportedRecord; isRemoved: boolean; onToggle: () => void };

export function MissingRecordRow({
  record: { title, identity },
  isRemoved,
  onToggle,
}: MissingRecordRowProps): ReactElement {
  const { t } = useTranslation('calendarImport');
  const { formatDate } = useFormatter();
  const dateText = formatDate(getDatePart(identity.startAt), 'shortWeekdayDayMonth');
  return (
    <ListRow
      role="checkbox"
      aria-checked={isRemoved}
      title={title}
      subtitle={joinDetails(dateText, t(isRemoved ? 'missing.willRemove' : 'missing.willKeep'))}
      spokenLabel={joinSpoken(t('missing.remove', { title }), dateText)}
      isStruckThrough={isRemoved}
      trailing={<CheckboxMark isChecked={isRemoved} />}
      onPress={onToggle}
    />
  );
}
