import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { PeriodPager } from './PeriodPager';

type PagerCardProps = ComponentProps<typeof PeriodPager> & { children: ReactNode };

/** A card that summarizes a week or month under its pager. */
export function PagerCard({ children, ...pagerProps }: PagerCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <PeriodPager {...pagerProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.lg, gap: spacing.xs },
});
