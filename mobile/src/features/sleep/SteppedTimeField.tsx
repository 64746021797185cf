import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../components/AppText';
import { TimeField } from '../../components/form/PickerField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { shiftTime } from '../../domain/sleep/sleepTimes';
import { useFormatter } from '../../i18n/LocaleProvider';

const STEP_MINUTES = 15;

/** A time field with buttons that shift the time without opening the picker. */
export function SteppedTimeField({
  label,
  value,
  onChange,
}: ComponentProps<typeof TimeField>): ReactElement {
  const { t } = useTranslation('sleep');
  const { formatDuration, formatTime } = useFormatter();
  const duration = formatDuration(STEP_MINUTES);

  function shiftValue(offsetMinutes: number): void {
    const time = shiftTime(value, offsetMinutes);
    AccessibilityInfo.announceForAccessibility(formatTime(time));
    onChange(time);
  }

  return (
    <Column isFlexible gap="sm">
      <TimeField label={label} value={value} onChange={onChange} />
      <Row>
        <IconButton
          icon={Minus}
          label={t('editor.earlier', { name: label, duration })}
          onPress={() => shiftValue(-STEP_MINUTES)}
        />
        <Column aria-hidden isFlexible>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {duration}
          </AppText>
        </Column>
        <IconButton
          icon={Plus}
          label={t('editor.later', { name: label, duration })}
          onPress={() => shiftValue(STEP_MINUTES)}
        />
      </Row>
    </Column>
  );
}
