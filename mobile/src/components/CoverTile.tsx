import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { PressableCard } from './Card';
import { Icon } from './Icon';
import { joinDetails, joinSpoken } from './joinText';
import { Column, Row } from './Stack';
import { useTileSizeStyle } from './Tile';

const COVER_INSET = spacing.xs + spacing.xxs;

/** Makes the corners of `cover` concentric with those of the tile. */
export const COVER_RADIUS = radius.card - COVER_INSET;

type CoverTileProps = {
  cover: ReactElement;
  title: string;
  /** The line under the title. It keeps its height while empty. */
  details: string[];
  detailIcon?: LucideIcon;
  onPress: () => void;
};

/** A child of `TileGrid` with artwork above its title. */
export function CoverTile({
  cover,
  title,
  details,
  detailIcon,
  onPress,
}: CoverTileProps): ReactElement {
  const sizeStyle = useTileSizeStyle('vertical');

  return (
    <PressableCard
      label={joinSpoken(title, ...details)}
      onPress={onPress}
      style={[styles.tile, sizeStyle]}
    >
      {cover}
      <Column style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Row gap="xs">
          {detailIcon && <Icon icon={detailIcon} size={13} />}
          <AppText variant="caption" style={styles.details}>
            {joinDetails(...details) || ' '}
          </AppText>
        </Row>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { padding: COVER_INSET, gap: spacing.xxs },
  text: { padding: spacing.sm },
  details: { flexShrink: 1 },
});
