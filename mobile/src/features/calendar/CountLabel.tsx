import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { radius, spacing } from '../../theme/tokens';
import { GridText } from './GridText';

type CountLabelProps = {
  count: number;
  color: string;
  /** Replaces the dot, and is shown even when `count` is 0. */
  icon?: LucideIcon;
};

export function CountLabel({ count, color, icon }: CountLabelProps): ReactElement | null {
  if (count === 0 && !icon) return null;
  return (
    <View style={styles.label}>
      {icon ? (
        <Icon icon={icon} size={12} color={color} strokeWidth={2.25} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      {count > 0 && <GridText color={color}>{count}</GridText>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, minHeight: 15 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
