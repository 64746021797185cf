import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column } from '../../components/Stack';
import type { Timer } from '../../domain/focus/timer';
import { useTheme } from '../../theme/ThemeProvider';
import { CountdownRing } from './CountdownRing';
import { useFinishTimer } from './useTimerActions';

export function BreakView({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation('focus');
  const { colors, tints } = useTheme();
  const finishTimer = useFinishTimer(timer);

  return (
    <StackScreen
      title={t('break.title')}
      dismissAction="minimize"
      footer={<Button variant="outline" label={t('break.finish')} onPress={finishTimer} />}
    >
      <Column gap="xxl" align="center" justify="center" style={styles.content}>
        <CountdownRing timer={timer} color={tints.blue.content} />
        <AppText variant="title" align="center" color={colors.textSecondary}>
          {t('break.message')}
        </AppText>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
