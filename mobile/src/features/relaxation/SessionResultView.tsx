import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';

type SessionResultViewProps = {
  screenTitle: string;
  illustration: ReactElement;
  title: string;
  message: string;
  onRepeat: () => void;
};

export function SessionResultView({
  screenTitle,
  illustration,
  title,
  message,
  onRepeat,
}: SessionResultViewProps): ReactElement {
  const { t } = useTranslation(['breathing', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  useAnnouncement(title);

  return (
    <StackScreen
      title={screenTitle}
      dismissAction="close"
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          <Button variant="text" label={t('session.again')} onPress={onRepeat} />
        </>
      }
    >
      <Column gap="md" align="center" justify="center" style={styles.content}>
        {illustration}
        <AppText variant="hero" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center" color={colors.textSecondary}>
          {message}
        </AppText>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
