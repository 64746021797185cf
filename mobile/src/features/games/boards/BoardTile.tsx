import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable, type AppPressableProps } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { Figure } from '../../../domain/games/figures';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { FigureGlyph } from '../FigureGlyph';
import { useGameTint } from '../gameTints';
import { ScaleIn } from '../ScaleIn';

type TileVariant = 'idle' | 'selected' | 'correct' | 'revealed' | 'muted';

const VARIANT_ICONS: Partial<Record<TileVariant, LucideIcon>> = {
  correct: Check,
  revealed: Lightbulb,
};

/** The variant of a tile after its round is answered or skipped. */
export function getFeedbackVariant(isSolution: boolean, isSelected: boolean): TileVariant {
  if (isSolution) return isSelected ? 'correct' : 'revealed';
  return isSelected ? 'muted' : 'idle';
}

export type BoardTileProps = Pick<
  AppPressableProps,
  'label' | 'onPress' | 'disabled' | 'role' | 'aria-checked'
> & {
  variant?: TileVariant;
  text?: string;
  icon?: LucideIcon;
  figure?: Figure;
  figureWidth?: number;
};

export function BoardTile({
  variant = 'idle',
  text,
  icon,
  figure,
  figureWidth = 44,
  ...pressableProps
}: BoardTileProps): ReactElement {
  const { colors, isDark } = useTheme();
  const tint = useGameTint();
  const isMuted = variant === 'muted';
  const isFilled = !isMuted && variant !== 'idle';
  const contentColor = isFilled ? tint.container : tint.content;
  const color = isMuted ? colors.textSecondary : contentColor;
  const variantIcon = VARIANT_ICONS[variant];

  return (
    <AppPressable
      {...pressableProps}
      haptic="selection"
      style={[
        styles.tile,
        isMuted ? styles.muted : { backgroundColor: colors.surface },
        { borderColor: isMuted || isDark ? colors.outline : colors.divider },
      ]}
    >
      {isFilled && <ScaleIn style={[styles.fill, { backgroundColor: tint.content }]} />}
      <View>
        {text !== undefined && (
          <AppText variant="headline" color={color}>
            {text}
          </AppText>
        )}
        {icon && <Icon icon={icon} size={24} color={color} />}
        {figure && <FigureGlyph figure={figure} width={figureWidth} color={color} />}
      </View>
      {variantIcon && (
        <View
          style={[styles.badge, { backgroundColor: colors.surface, borderColor: tint.content }]}
        >
          <Icon icon={variantIcon} size={14} color={tint.content} strokeWidth={2.5} />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  muted: { borderStyle: 'dashed' },
  fill: { position: 'absolute', inset: -1, borderRadius: radius.control },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
