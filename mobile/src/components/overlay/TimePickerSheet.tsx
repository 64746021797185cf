import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { padTwoDigits } from '../../domain/time/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
  type LocalTime,
} from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { WheelPicker } from '../form/WheelPicker';
import { Sheet } from './Sheet';

const HOUR_LABELS_24 = range(24).map(padTwoDigits);
const HOUR_LABELS_12 = range(12).map((hour) => String(hour || 12));
const MINUTE_LABELS = range(MINUTES_PER_HOUR).map(padTwoDigits);

export type TimeRequest = { title: string; value: LocalTime };

type TimePickerSheetProps = TimeRequest & {
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
};

export function TimePickerSheet({
  title,
  value,
  onSelect,
  onClose,
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatter();
  const hourLabels = uses24HourClock ? HOUR_LABELS_24 : HOUR_LABELS_12;
  const initialHour = Math.floor(toMinuteOfDay(value) / MINUTES_PER_HOUR);
  const [hourIndex, setHourIndex] = useState(initialHour % hourLabels.length);
  const [dayPeriodIndex, setDayPeriodIndex] = useState(Math.floor(initialHour / hourLabels.length));
  const [minute, setMinute] = useState(toMinuteOfDay(value) % MINUTES_PER_HOUR);

  function selectTime(): void {
    const hour = dayPeriodIndex * hourLabels.length + hourIndex;
    onSelect(fromMinuteOfDay(hour * MINUTES_PER_HOUR + minute));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={selectTime} />}
    >
      <Card style={styles.wheels}>
        <WheelPicker
          label={t('time.hour')}
          optionLabels={hourLabels}
          selectedIndex={hourIndex}
          onSelect={setHourIndex}
        />
        <AppText aria-hidden variant="title">
          :
        </AppText>
        <WheelPicker
          label={t('time.minute')}
          optionLabels={MINUTE_LABELS}
          selectedIndex={minute}
          onSelect={setMinute}
        />
        {!uses24HourClock && (
          <WheelPicker
            label={t('time.dayPeriod')}
            optionLabels={[t('time.am'), t('time.pm')]}
            selectedIndex={dayPeriodIndex}
            onSelect={setDayPeriodIndex}
          />
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
