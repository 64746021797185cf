import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { IconButton } from '../IconButton';

export type MapControl = Omit<ComponentProps<typeof IconButton>, 'variant'>;

type MapControlGroupProps = { controls: MapControl[]; edge: 'top' | 'bottom' };

/** A column of buttons that floats in a right corner of the map. */
export function MapControlGroup({ controls, edge }: MapControlGroupProps): ReactElement | null {
  if (controls.length === 0) return null;
  return (
    <Card style={[styles.group, { [edge]: spacing.md }]}>
      {controls.map((control) => (
        <IconButton key={control.label} {...control} variant="plain" />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    right: spacing.md,
    gap: 0,
    padding: 0,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
