import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '../../domain/focus/timer';
import { spacing } from '../../theme/tokens';

const STEP_MINUTES = 5;
const PRESET_MINUTES = [15, 25, 45, 60, 90];

type TimerLengthPickerProps = { minutes: number; onChange: (minutes: number) => void };

export function TimerLengthPicker({ minutes, onChange }: TimerLengthPickerProps): ReactElement {
  const { t } = useTranslation(['focus', 'common']);
  const name = t('setup.length');

  function formatMinutes(value: number): string {
    return t('common:duration.minutes', { minutes: value });
  }

  function changeMinutes(offset: number): void {
    AccessibilityInfo.announceForAccessibility(formatMinutes(minutes + offset));
    onChange(minutes + offset);
  }

  return (
    <Column gap="xl" style={styles.picker}>
      <Row justify="space-evenly">
        <IconButton
          icon={Minus}
          label={t('common:actions.decrease', { name })}
          isDisabled={minutes <= MIN_TIMER_MINUTES}
          onPress={() => changeMinutes(-STEP_MINUTES)}
        />
        <ProgressRing progress={minutes / MAX_TIMER_MINUTES} size={176} thickness={8}>
          <Column accessible align="center">
            <AppText variant="display">{minutes}</AppText>
            <AppText variant="caption">{t('setup.minutesUnit')}</AppText>
          </Column>
        </ProgressRing>
        <IconButton
          icon={Plus}
          label={t('common:actions.increase', { name })}
          isDisabled={minutes >= MAX_TIMER_MINUTES}
          onPress={() => changeMinutes(STEP_MINUTES)}
        />
      </Row>
      <SegmentedControl
        label={name}
        options={PRESET_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
        value={minutes}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { paddingTop: spacing.sm },
});
