import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { Icon } from '../../components/Icon';
import { Ring } from '../../components/Ring';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { palettes, THEME_NAMES, type ThemeName } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { useAccount, useUpdateAccount } from '../account/useAccount';

const DARK_MODES = ['light', 'dark', 'system'] as const;

type ThemeOptionProps = { themeName: ThemeName; isSelected: boolean; onPress: () => void };

function ThemeOption({ themeName, isSelected, onPress }: ThemeOptionProps): ReactElement {
  const { t } = useTranslation('settings');
  const colors = palettes[themeName][useTheme().isDark ? 'dark' : 'light'];
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={t(`themes.${themeName}`)}
      haptic="selection"
      onPress={onPress}
      style={styles.option}
    >
      <View
        style={[
          styles.preview,
          {
            backgroundColor: colors.surface,
            borderColor: isSelected ? colors.primary : colors.divider,
          },
        ]}
      >
        {isSelected && <Ring innerRadius={radius.card} />}
        <View style={[styles.previewLine, { backgroundColor: colors.highlightCorner }]} />
        <View
          style={[
            styles.previewLine,
            styles.shortLine,
            { backgroundColor: colors.primaryContainer },
          ]}
        />
        <View style={[styles.previewButton, { backgroundColor: colors.primary }]}>
          {isSelected && <Icon icon={Check} size={14} color={colors.onPrimary} strokeWidth={3} />}
        </View>
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {t(`themes.${themeName}`)}
      </AppText>
    </AppPressable>
  );
}

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  return (
    <Section title={t('appearance')}>
      <Row role="radiogroup" aria-label={t('theme')} gap="md" align="flex-start">
        {THEME_NAMES.map((theme) => (
          <ThemeOption
            key={theme}
            themeName={theme}
            isSelected={theme === account.theme}
            onPress={() => updateAccount({ theme })}
          />
        ))}
      </Row>
      <SegmentedControl
        label={t('darkMode.label')}
        options={DARK_MODES.map((value) => ({ value, label: t(`darkMode.${value}`) }))}
        value={account.darkMode}
        onChange={(darkMode) => updateAccount({ darkMode })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.sm },
  preview: {
    gap: spacing.xs + spacing.xxs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  previewLine: { height: 10, borderRadius: radius.pill },
  shortLine: { width: '65%' },
  previewButton: {
    width: 24,
    height: 24,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
