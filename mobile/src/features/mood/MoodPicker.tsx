import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Stack';
import { MOOD_LEVELS, toMoodScore, type MoodLevel } from '../../domain/mood/moodLevels';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { MOOD_APPEARANCE } from './moodAppearance';

type MoodOptionProps = { level: MoodLevel; isSelected: boolean; onPress: () => void };

function MoodOption({ level, isSelected, onPress }: MoodOptionProps): ReactElement {
  const { t } = useTranslation('mood');
  const { colors } = useTheme();
  const label = t(`levels.${level}`);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      haptic="selection"
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.circle,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.divider },
        ]}
      >
        {isSelected && <Ring />}
        <Icon
          icon={MOOD_APPEARANCE[level].icon}
          size={23}
          color={isSelected ? colors.onPrimary : undefined}
        />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? colors.primary : undefined}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

type MoodPickerProps = { score: number | null; onChange: (score: number) => void };

export function MoodPicker({ score, onChange }: MoodPickerProps): ReactElement {
  const { t } = useTranslation('mood');
  return (
    <Row role="radiogroup" aria-label={t('title')} align="flex-start" style={styles.group}>
      {MOOD_LEVELS.map((level) => (
        <MoodOption
          key={level}
          level={level}
          isSelected={toMoodScore(level) === score}
          onPress={() => onChange(toMoodScore(level))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the outer circles, which are narrower than their options, with the content edge.
  group: { marginHorizontal: -spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs + spacing.xxs },
  circle: {
    width: 48,
    height: 48,
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
