import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { joinDetails } from '../../components/joinText';
import { Row } from '../../components/Stack';
import type { Timer } from '../../domain/focus/timer';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

export function TimerSubjectBadge({
  subjectId,
  studyBlock,
}: Pick<Timer, 'subjectId' | 'studyBlock'>): ReactElement | null {
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(subjectId);
  const { container, content } = useTheme().tints[tint];
  const title = studyBlock?.title ?? '';
  const label = title.includes(name) ? title : joinDetails(subjectId && name, title);

  if (!label) return null;
  return (
    <Row gap="sm" style={[styles.badge, { backgroundColor: container }]}>
      <Icon icon={icon} size={16} color={content} />
      <AppText variant="bodyStrong" color={content} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
