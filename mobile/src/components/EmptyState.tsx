import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type ThemeTintName } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { DeskIllustration } from './DeskIllustration';
import { IconIllustration } from './IconIllustration';
import { Column, Row } from './Stack';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Without an icon, the desk illustration is shown. */
  icon?: LucideIcon;
  tint?: ThemeTintName;
  actions?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'icon' | 'onPress'>[];
};

export function EmptyState({ title, message, icon, tint, actions }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      {icon ? <IconIllustration icon={icon} tint={tint} /> : <DeskIllustration width={220} />}
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText align="center" color={colors.textSecondary}>
          {message}
        </AppText>
      )}
      {actions && (
        <Row gap="sm" justify="center" isWrapping style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="tonal"
              size="small"
              style={styles.actions}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.sm },
  actions: { maxWidth: '100%' },
});
