import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ThemeTintName } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { IconTile } from './IconTile';
import { joinSpoken } from './joinText';
import { Column, Row } from './Stack';

const MIN_TILE_WIDTHS = { horizontal: 150, vertical: 130 };

type TileProps = {
  icon: LucideIcon;
  title: string;
  /** The tile's live line. It keeps its height while undefined. */
  subtitle?: string;
  tint?: ThemeTintName;
  direction?: 'horizontal' | 'vertical';
  onPress: () => void;
};

/** An entry to a feature. Tiles sit two to a row in a `TileGrid`, and one when space is short. */
export function Tile({
  icon,
  title,
  subtitle,
  tint,
  direction = 'horizontal',
  onPress,
}: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <PressableCard
      label={joinSpoken(title, subtitle)}
      onPress={onPress}
      style={[
        styles.tile,
        styles[direction],
        { minWidth: MIN_TILE_WIDTHS[direction] * Math.min(fontScale, 1.5) },
      ]}
    >
      <IconTile icon={icon} tint={tint} />
      <Column isFlexible={direction === 'horizontal'}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {subtitle ?? ' '}
        </AppText>
      </Column>
    </PressableCard>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="stretch" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm + spacing.xxs },
  horizontal: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  vertical: { padding: spacing.md + spacing.xxs },
});
