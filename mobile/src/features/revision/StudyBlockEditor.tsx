import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField, TimeField } from '../../components/form/PickerField';
import { DurationStepperRow } from '../../components/form/DurationStepperRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { IconTile } from '../../components/IconTile';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Stack';
import { deleteRecord } from '../../domain/records/changes';
import { isUpcoming } from '../../domain/revision/revisionInput';
import {
  MAX_BLOCK_MINUTES,
  MIN_BLOCK_MINUTES,
  STEP_MINUTES,
} from '../../domain/revision/studyBlocks';
import { combineDateTime, getDatePart, getTimePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { BlockDeadlineRow } from './BlockDeadlineRow';
import { useStudyBlockEditor, type StudyBlockEditorOptions } from './useStudyBlockEditor';

export function StudyBlockEditor(options: StudyBlockEditorOptions): ReactElement {
  const { data, block } = options;
  const { t } = useTranslation(['revision', 'deadlines', 'common']);
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const { editor, deadline, conflict, freeStart } = useStudyBlockEditor(options);
  const { values, setValues } = editor;
  const date = getDatePart(values.start);
  const time = getTimePart(values.start);

  function deleteBlock(): Promise<void> {
    return editor.commitAndClose([deleteRecord('studyBlock', values.id)], t('editor.deleted'));
  }

  function startTimer(): void {
    navigation.dispatch(StackActions.replace('Focus', { studyBlockId: values.id }));
  }

  return (
    <EditorLayout
      title={t(block ? 'block' : 'editor.newTitle')}
      editor={editor}
      onDelete={block ? deleteBlock : undefined}
      secondaryAction={
        block &&
        !block.done && (
          <Button variant="text" icon={Play} label={t('startTimer')} onPress={startTimer} />
        )
      }
    >
      <ListCard>
        <BlockDeadlineRow
          value={deadline}
          choices={block ? [] : data.deadlines.filter((choice) => isUpcoming(choice, data.now))}
          onChange={(deadlineId) => setValues({ deadlineId })}
        />
      </ListCard>
      <Row gap="md" align="stretch">
        <DateField
          label={t('common:time.date')}
          value={date}
          dateStyle="shortWeekdayDayMonth"
          minDate={getDatePart(data.now)}
          maxDate={getDatePart(deadline.dueAt)}
          onChange={(nextDate) =>
            setValues({ start: combineDateTime(nextDate, time), isPinned: true })
          }
        />
        <TimeField
          label={t('common:time.starts')}
          value={time}
          onChange={(nextTime) =>
            setValues({ start: combineDateTime(date, nextTime), isPinned: true })
          }
        />
      </Row>
      <ValidationMessage message={conflict && t(`conflict.${conflict}`)} />
      {freeStart !== undefined && (
        <Button
          variant="tonal"
          size="small"
          icon={ArrowRight}
          label={t('editor.useFreeTime', { time: formatTime(getTimePart(freeStart)) })}
          onPress={() => setValues({ start: freeStart, isPinned: true })}
        />
      )}
      <ListCard>
        <DurationStepperRow
          title={t('deadlines:editor.length')}
          value={values.minutes}
          minimum={MIN_BLOCK_MINUTES}
          maximum={MAX_BLOCK_MINUTES}
          step={STEP_MINUTES}
          onChange={(minutes) => setValues({ minutes, isPinned: true })}
        />
        {block && data.hasPlan && (
          <SwitchRow
            title={t('pinned')}
            subtitle={t('editor.pinnedExplanation')}
            leading={<IconTile icon={Pin} />}
            isOn={values.isPinned}
            onChange={(isPinned) => setValues({ isPinned })}
          />
        )}
        {block && (
          <SwitchRow
            title={t('editor.done')}
            leading={<IconTile icon={Check} />}
            isOn={values.done}
            onChange={(done) => setValues({ done })}
          />
        )}
      </ListCard>
    </EditorLayout>
  );
}
