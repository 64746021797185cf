import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeskIllustration } from '../../components/DeskIllustration';
import { Chip } from '../../components/form/Chip';
import { joinSpoken } from '../../components/joinText';
import { Footer } from '../../components/layout/Footer';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Logo } from '../../components/Logo';
import { Column, Row } from '../../components/Stack';
import { useLanguagePicker } from '../../features/settings/useLanguagePicker';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'settings']);
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { languageName, pickLanguage } = useLanguagePicker();

  return (
    <ScreenFrame>
      <Row gap="sm" justify="space-between" isWrapping style={styles.header}>
        <Row gap="sm">
          <Logo />
          <AppText variant="title">Dogear</AppText>
        </Row>
        <Chip
          icon={Globe}
          tint="neutral"
          label={languageName}
          spokenLabel={joinSpoken(t('settings:language'), languageName)}
          onPress={pickLanguage}
        />
      </Row>
      <ScreenScrollView>
        <Column gap="md" align="center" justify="center" style={styles.introduction}>
          <DeskIllustration width={300} />
          <AppText variant="hero" role="heading" align="center" style={styles.title}>
            {t('welcome.title')}
          </AppText>
          <AppText align="center" color={colors.textSecondary} style={styles.message}>
            {t('welcome.message')}
          </AppText>
        </Column>
      </ScreenScrollView>
      <Footer>
        <Button
          icon={Mail}
          label={t('welcome.signIn')}
          onPress={() => navigation.navigate('Email')}
        />
        <AppText variant="caption" align="center">
          {t('welcome.trial')}
        </AppText>
      </Footer>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  introduction: { flexGrow: 1 },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 300 },
});
