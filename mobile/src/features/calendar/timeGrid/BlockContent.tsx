import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { joinDetails } from '../../../components/joinText';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';
import type { ItemPresentation } from '../useItemPresenter';

const MIN_TEXT_WIDTH = 28;
const MIN_REGULAR_TEXT_WIDTH = 62;
const MIN_WIDE_WIDTH = 140;
const MIN_INLINE_TIME_WIDTH = 220;
const MIN_TWO_LINE_HEIGHT = 38;
const MIN_THREE_LINE_HEIGHT = 52;
const MIN_FOUR_LINE_HEIGHT = 76;

type BlockContentProps = {
  presentation: ItemPresentation;
  location: string;
  color: string;
  /** The block's width and height, each divided by the font scale. */
  width: number;
  height: number;
};

function WideContent({ presentation, color, width, height }: BlockContentProps): ReactElement {
  const { icon, title, timeText, details, isStruckThrough } = presentation;
  const isSingleLine = height < MIN_TWO_LINE_HEIGHT;
  return (
    <View style={[styles.wide, height < MIN_THREE_LINE_HEIGHT && styles.centered]}>
      <Row gap="sm">
        <Icon icon={icon} size={15} color={color} strokeWidth={2} />
        <GridText
          variant="captionStrong"
          numberOfLines={height < MIN_FOUR_LINE_HEIGHT ? 1 : 2}
          color={color}
          isStruckThrough={isStruckThrough}
        >
          {title}
        </GridText>
        {isSingleLine && width >= MIN_INLINE_TIME_WIDTH && (
          <GridText color={color} style={styles.inlineTime}>
            {timeText}
          </GridText>
        )}
      </Row>
      {!isSingleLine && (
        <GridText color={color} numberOfLines={height < MIN_THREE_LINE_HEIGHT ? 1 : 2}>
          {joinDetails(timeText, details)}
        </GridText>
      )}
    </View>
  );
}

function NarrowContent({
  presentation,
  location,
  color,
  width,
  height,
}: BlockContentProps): ReactElement {
  const isSingleLine = height < MIN_TWO_LINE_HEIGHT;
  const textProps = { color, isCondensed: isSingleLine || width < MIN_REGULAR_TEXT_WIDTH };
  const icon = <Icon icon={presentation.icon} size={12} color={color} strokeWidth={2} />;
  const title = (
    <GridText {...textProps} variant="labelStrong" isStruckThrough={presentation.isStruckThrough}>
      {presentation.title}
    </GridText>
  );
  const locationText = location !== '' && <GridText {...textProps}>{location}</GridText>;

  if (width < MIN_TEXT_WIDTH) return <View style={styles.iconOnly}>{icon}</View>;
  if (isSingleLine) {
    return (
      <Row gap="xxs" isFlexible style={styles.singleLine}>
        {icon}
        {title}
      </Row>
    );
  }
  if (locationText && height < MIN_THREE_LINE_HEIGHT) {
    return (
      <View style={styles.narrow}>
        {title}
        <Row gap="xxs">
          {icon}
          {locationText}
        </Row>
      </View>
    );
  }
  return (
    <View style={styles.narrow}>
      {icon}
      {title}
      {locationText}
    </View>
  );
}

/** Shows as much of an item as its block has room for, down to the icon alone. */
export function BlockContent(props: BlockContentProps): ReactElement {
  return props.width < MIN_WIDE_WIDTH ? <NarrowContent {...props} /> : <WideContent {...props} />;
}

const styles = StyleSheet.create({
  wide: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs + spacing.xxs },
  centered: { flex: 1, justifyContent: 'center', paddingTop: 0 },
  inlineTime: { flex: 1 },
  narrow: { paddingLeft: spacing.xs, paddingTop: spacing.xs },
  singleLine: { paddingLeft: spacing.xs },
  iconOnly: { alignItems: 'center', paddingTop: spacing.xs },
});
