import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useFontScale, useIsLargeText } from '../theme/fontScale';
import type { ThemeTintName } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { IconTile } from './IconTile';
import { joinSpoken } from './joinText';
import { Column, Row } from './Stack';

const MIN_TILE_WIDTHS = { horizontal: 150, vertical: 130 };
const MAX_WIDTH_SCALE = 1.5;

type TileDirection = keyof typeof MIN_TILE_WIDTHS;

/** Sizes a child of `TileGrid`: two to a row, and one on a narrow screen or with large text. */
export function useTileSizeStyle(direction: TileDirection): ViewStyle {
  const widthScale = useFontScale(MAX_WIDTH_SCALE);
  return { flexGrow: 1, flexBasis: '40%', minWidth: MIN_TILE_WIDTHS[direction] * widthScale };
}

type TileProps = {
  icon: LucideIcon;
  title: string;
  /** The tile's live line. It keeps its height while undefined. */
  subtitle?: string;
  tint?: ThemeTintName;
  /** With large text, a tile is horizontal. */
  direction?: TileDirection;
  /** Draws a lock on the icon, and is spoken in its place. */
  lockLabel?: string;
  onPress: () => void;
};

/** An entry to a feature. */
export function Tile({
  icon,
  title,
  subtitle,
  tint,
  direction: preferredDirection = 'horizontal',
  lockLabel,
  onPress,
}: TileProps): ReactElement {
  const direction = useIsLargeText() ? 'horizontal' : preferredDirection;
  const sizeStyle = useTileSizeStyle(direction);
  return (
    <PressableCard
      label={joinSpoken(title, subtitle, lockLabel)}
      onPress={onPress}
      style={[styles.tile, styles[direction], sizeStyle]}
    >
      <IconTile icon={icon} tint={tint} isLocked={lockLabel !== undefined} />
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
  tile: { gap: spacing.sm + spacing.xxs },
  horizontal: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  vertical: { gap: spacing.sm, padding: spacing.md + spacing.xxs, paddingVertical: spacing.md },
});
