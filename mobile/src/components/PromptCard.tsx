import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

type PromptCardProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailingControl'> & {
  action: Pick<ButtonProps, 'label' | 'onPress'>;
};

/** A suggestion with one action. */
export function PromptCard({ action, ...rowProps }: PromptCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
      <Button {...action} variant="tonal" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.md + spacing.xxs },
});
