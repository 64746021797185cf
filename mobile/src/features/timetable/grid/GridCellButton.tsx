import sortBy from 'lodash/sortBy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { joinSpoken } from '../../../components/joinText';
import { Row } from '../../../components/Stack';
import type { Class } from '../../../domain/records/records';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, spacing } from '../../../theme/tokens';
import { useSubjectLookup } from '../../subjects/SubjectsProvider';

export const GRID_FONT_SCALE_LIMIT = 1.3;

const ClassTile = memo(function ClassTile({
  timetableClass: { subjectId, rotation, room },
}: {
  timetableClass: Class;
}): ReactElement {
  const { name, icon, tint } = useSubjectLookup()(subjectId);
  const { container, content } = useTheme().tints[tint];
  const textProps = {
    color: content,
    numberOfLines: 1,
    maxFontSizeMultiplier: GRID_FONT_SCALE_LIMIT,
  };

  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <Row gap="xs">
        <Icon icon={icon} size={14} color={content} strokeWidth={2} />
        {rotation !== 'all' && (
          <AppText {...textProps} variant="labelStrong">
            {rotation}
          </AppText>
        )}
      </Row>
      <AppText {...textProps} variant="labelStrong">
        {name}
      </AppText>
      {room !== '' && (
        <AppText {...textProps} variant="label">
          {room}
        </AppText>
      )}
    </View>
  );
});

type GridCellButtonProps = {
  /** The spoken weekday and period. */
  positionLabel: string;
  classes: Class[];
  isSubjectSelected: boolean;
  onPress: () => void;
};

export function GridCellButton({
  positionLabel,
  classes,
  isSubjectSelected,
  onPress,
}: GridCellButtonProps): ReactElement {
  const { t } = useTranslation(['timetable', 'schedule']);
  const { colors } = useTheme();
  const getSubject = useSubjectLookup();
  const sortedClasses = sortBy(classes, 'rotation');
  const classLabels = sortedClasses.flatMap(({ subjectId, rotation, room }) => [
    getSubject(subjectId).name,
    rotation !== 'all' && t('schedule:rotationWeek', { week: rotation }),
    room,
  ]);

  return (
    <AppPressable
      label={joinSpoken(positionLabel, ...classLabels, classes.length === 0 && t('grid.free'))}
      haptic="selection"
      // Half of the gap between two cells.
      hitSlop={spacing.xxs}
      onPress={onPress}
      style={styles.cell}
    >
      {sortedClasses.map((timetableClass) => (
        <ClassTile key={timetableClass.id} timetableClass={timetableClass} />
      ))}
      {classes.length === 0 && (
        <View
          style={[
            styles.tile,
            styles.empty,
            { backgroundColor: colors.surface, borderColor: colors.divider },
          ]}
        >
          {isSubjectSelected && <AppText color={colors.textSecondary}>+</AppText>}
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 52, gap: spacing.xxs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  empty: { borderWidth: 1 },
});
