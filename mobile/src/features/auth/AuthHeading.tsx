import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={styles.heading}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
