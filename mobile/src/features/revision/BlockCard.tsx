import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Hint } from '../../components/form/Hint';
import { Icon } from '../../components/Icon';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { findConflict, type Placement } from '../../domain/revision/placement';
import type { RevisionInput } from '../../domain/revision/revisionInput';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { BlockCheckbox } from './BlockCheckbox';
import type { AutoScroll } from './useAutoScroll';
import { useBlockAccessibilityActions } from './useBlockAccessibilityActions';
import { useBlockFormatter } from './useBlockFormatter';
import { useDragGesture, type DragHandlers } from './useDragGesture';

type BlockCardProps = DragHandlers & {
  input: RevisionInput;
  block: StudyBlockWithDeadline;
  autoScroll: AutoScroll;
  /** While the card is dragged: the result of dropping it now. */
  preview?: Placement;
};

export function BlockCard({
  input,
  block,
  autoScroll,
  preview,
  ...dragHandlers
}: BlockCardProps): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const { tints } = useTheme();
  const { formatDateTime, formatDuration } = useFormatter();
  const formatBlockHours = useBlockFormatter();
  const getSubject = useSubjectLookup();
  const accessibilityProps = useBlockAccessibilityActions(input, block);
  const { gesture, dragStyle } = useDragGesture(block, autoScroll, dragHandlers);
  const { title, subjectId } = block.deadline;
  const subject = getSubject(subjectId);
  const hasOverlap = !block.done && findConflict(input, block) === 'busy';
  const { container, content } = tints[preview?.conflict ? 'gray' : subject.tint];

  return (
    <Animated.View style={dragStyle}>
      {/* A flattened view would reparent its children when it tilts, which cancels the gesture. */}
      <View
        collapsable={false}
        style={[styles.card, { backgroundColor: container }, preview && styles.dragged]}
      >
        <BlockCheckbox block={block} title={title} />
        <AppPressable
          {...accessibilityProps}
          label={joinSpoken(
            t('block'),
            title,
            formatBlockHours(block),
            subject.name,
            block.isPinned && t('pinned'),
            hasOverlap && t('agenda.overlap'),
          )}
          onPress={() => navigation.navigate('StudyBlockEditor', { studyBlockId: block.id })}
          style={styles.body}
        >
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {preview ? (
            <AppText variant="captionStrong" color={content} numberOfLines={1}>
              {preview.start
                ? formatDateTime(preview.start, 'shortWeekday')
                : t('move.unavailable')}
            </AppText>
          ) : (
            <AppText variant="caption">
              {joinDetails(subject.name, formatDuration(block.minutes))}
            </AppText>
          )}
          {hasOverlap && <Hint icon={Info} text={t('agenda.overlap')} color={content} />}
        </AppPressable>
        {block.isPinned && <Icon icon={Pin} size={14} />}
        <GestureDetector gesture={gesture}>
          <View testID={`drag-handle-${block.id}`} collapsable={false} style={styles.handle}>
            <Icon icon={GripVertical} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  dragged: { boxShadow: FLOATING_SHADOW, transform: [{ rotate: '-1deg' }] },
  body: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
