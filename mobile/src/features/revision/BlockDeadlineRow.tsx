import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import type { SheetOption } from '../../components/overlay/OptionSheet';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { Deadline } from '../../domain/records/records';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

type BlockDeadlineRowProps = {
  value: Deadline;
  /** The row is a picker when there are several. */
  choices: Deadline[];
  onChange: (deadlineId: string) => void;
};

export function BlockDeadlineRow({
  value,
  choices,
  onChange,
}: BlockDeadlineRowProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const { requestChoice } = usePrompts();
  const { formatDue } = useDeadlineFormatter();
  const getSubject = useSubjectLookup();

  function toOption(deadline: Deadline): Required<SheetOption<string>> {
    const { name, icon, tint } = getSubject(deadline.subjectId);
    const description = joinDetails(name, formatDue(deadline, 'shortWeekdayDayMonth'));
    return { value: deadline.id, label: deadline.title, description, icon, tint };
  }

  async function pickDeadline(): Promise<void> {
    const deadlineId = await requestChoice({
      title: t('deadline'),
      options: choices.map(toOption),
      selectedValue: value.id,
    });
    if (deadlineId) onChange(deadlineId);
  }

  const { label, description, icon, tint } = toOption(value);
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={<IconTile icon={icon} tint={tint} />}
      onPress={choices.length > 1 ? pickDeadline : undefined}
    />
  );
}
