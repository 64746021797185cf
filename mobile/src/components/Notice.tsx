import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme/fontScale';
import type { ThemeTintName } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';

type NoticeProps = {
  message: string;
  icon?: LucideIcon;
  tint?: ThemeTintName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
};

/** A banner that states a condition of the screen and, with `action`, the way forward. */
export function Notice({
  message,
  icon = Info,
  tint = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card tint={tint} style={styles.notice}>
      {!isLargeText && <Icon icon={icon} />}
      <Column isFlexible align="flex-start">
        <AppText>{message}</AppText>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingVertical: spacing.md },
  action: { marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
