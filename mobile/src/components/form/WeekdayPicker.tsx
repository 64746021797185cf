import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listWeekdays, type Weekday } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { RoundToggle } from './RoundToggle';

type WeekdayPickerProps = { value: Weekday[]; onChange: (weekdays: Weekday[]) => void };

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { firstWeekday, formatWeekday } = useFormatter();
  // Intl has no two-letter weekday style.
  const abbreviations = t('time.weekdayAbbreviations').split(' ');

  return (
    <Row gap="xs" justify="space-between">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <RoundToggle
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={isSelected}
            onPress={() => onChange(xor(value, [weekday]).sort())}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? colors.onPrimary : colors.textSecondary}
              maxFontSizeMultiplier={1.3}
            >
              {abbreviations[weekday - 1]}
            </AppText>
          </RoundToggle>
        );
      })}
    </Row>
  );
}
