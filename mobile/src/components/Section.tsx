import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../theme/fontScale';
import { useTheme } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'icon' | 'onPress'>;
};

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <AppText variant="overline" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.divider }]} />
      {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      {action && (
        <Button
          {...action}
          variant="text"
          size="small"
          style={isLargeText ? styles.largeAction : styles.action}
        />
      )}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm + spacing.xxs,
  },
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1 },
  // Keeps the full touch target without making the header taller.
  action: { marginVertical: -(spacing.md + spacing.xxs), flexShrink: 1 },
  largeAction: { margin: -spacing.xs, flexShrink: 1 },
  content: { gap: spacing.md },
});
