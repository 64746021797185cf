import isEqual from 'lodash/isEqual';
import Info from 'lucide-react-native/icons/info';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Hint } from '../../components/form/Hint';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { Icon } from '../../components/Icon';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { Column, Row } from '../../components/Stack';
import { deleteRecord, saveRecord, type Change } from '../../domain/records/changes';
import type { Sleep } from '../../domain/records/records';
import {
  calculateSleepMinutes,
  createSleep,
  DEFAULT_SLEEP_TIMES,
  getBedDate,
  getSleepTimes,
  MAX_PLAUSIBLE_SLEEP_MINUTES,
  type SleepTimes,
} from '../../domain/sleep/sleepTimes';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { useEditor } from '../data/useEditor';
import { SteppedTimeField } from './SteppedTimeField';
import { useTimeZone } from './useTimeZone';

type SleepEditorProps = {
  wakeDate: LocalDate;
  sleep: Sleep | null;
  /** Prefills the times of a new record. */
  nearestSleep: Sleep | null;
};

export function SleepEditor({ wakeDate, sleep, nearestSleep }: SleepEditorProps): ReactElement {
  const { t } = useTranslation('sleep');
  const { tints } = useTheme();
  const { formatDateRange, formatDuration } = useFormatter();
  const timeZone = useTimeZone();
  const sourceSleep = sleep ?? nearestSleep;
  const initialTimes = sourceSleep ? getSleepTimes(sourceSleep, timeZone) : DEFAULT_SLEEP_TIMES;

  function buildChanges(times: SleepTimes): Change[] | null {
    // Rebuilding an unedited record in another zone could move its instants by a day.
    if (sleep && isEqual(times, initialTimes)) return [];
    const nextSleep = createSleep(wakeDate, times, timeZone);
    return calculateSleepMinutes(nextSleep) > 0 ? [saveRecord('sleep', nextSleep, sleep)] : null;
  }

  const editor = useEditor({ defaultValues: initialTimes, buildChanges });
  const { values, setValues } = editor;
  const minutes = calculateSleepMinutes(createSleep(wakeDate, values, timeZone));

  function deleteSleep(): void {
    void editor.commitAndClose([deleteRecord('sleep', wakeDate)], t('editor.deleted'));
  }

  return (
    <EditorLayout
      title={t(sleep ? 'title' : 'add')}
      editor={editor}
      onDelete={sleep ? deleteSleep : undefined}
    >
      <Card tint="blue">
        <Column accessible align="center" gap="xxs">
          <Icon icon={MoonStar} size={26} color={tints.blue.content} />
          <AppText variant="hero" align="center">
            {formatDuration(Math.max(minutes, 0))}
          </AppText>
          <AppText variant="caption" color={tints.blue.content}>
            {formatDateRange({ start: getBedDate(wakeDate, values), end: wakeDate })}
          </AppText>
        </Column>
      </Card>
      <Row gap="md" align="flex-start">
        <SteppedTimeField
          label={t('editor.bedTime')}
          value={values.bedTime}
          onChange={(bedTime) => setValues({ bedTime })}
        />
        <SteppedTimeField
          label={t('editor.wakeTime')}
          value={values.wakeTime}
          onChange={(wakeTime) => setValues({ wakeTime })}
        />
      </Row>
      {minutes <= 0 && <ValidationMessage message={t('editor.equalTimes')} />}
      {minutes > MAX_PLAUSIBLE_SLEEP_MINUTES && (
        <Hint icon={Info} text={t('editor.longDuration')} />
      )}
    </EditorLayout>
  );
}
