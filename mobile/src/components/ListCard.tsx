import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

type ListCardItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a list card. A virtualized list renders these directly. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      {children}
    </View>
  );
}

/** A hairline card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.md + spacing.xxs },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1 },
});
