import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalDate } from '../../domain/time/localDate';
import type { LocalTime } from '../../domain/time/localTime';
import type { DateStyle } from '../../i18n/createFormatter';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { joinSpoken } from '../joinText';
import { usePrompts } from '../overlay/PromptProvider';

type PickerFieldProps = { label: string; valueText: string; onPress: () => void };

/** An outlined field that opens a picker. Fields in a `Row` share its width. */
function PickerField({ label, valueText, onPress }: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      label={joinSpoken(label, valueText)}
      onPress={onPress}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {valueText}
      </AppText>
    </AppPressable>
  );
}

type DateFieldProps = {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  dateStyle?: DateStyle;
  onChange: (date: LocalDate) => void;
};

export function DateField({
  label,
  value,
  minDate,
  maxDate,
  dateStyle = 'shortDayMonthYear',
  onChange,
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatter();
  const { requestDate } = usePrompts();

  async function pickDate(): Promise<void> {
    const date = await requestDate({ title: label, value, minDate, maxDate });
    if (date) onChange(date);
  }

  return <PickerField label={label} valueText={formatDate(value, dateStyle)} onPress={pickDate} />;
}

type TimeFieldProps = { label: string; value: LocalTime; onChange: (time: LocalTime) => void };

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatter();
  const { requestTime } = usePrompts();

  async function pickTime(): Promise<void> {
    const time = await requestTime({ title: label, value });
    if (time) onChange(time);
  }

  return <PickerField label={label} valueText={formatTime(value)} onPress={pickTime} />;
}

const styles = StyleSheet.create({
  field: {
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
