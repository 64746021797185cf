import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { buildPlanChanges } from '../../domain/revision/buildRevisionPlan';
import type { PlanSummary } from '../../domain/revision/planStatus';
import type { RevisionInput } from '../../domain/revision/revisionInput';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { useCommitChanges } from '../data/useCommitChanges';

type NoticeCardProps = { title: string; lines: string[]; action: ButtonProps };

function NoticeCard({ title, lines, action }: NoticeCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <HighlightCard>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption">
          {line}
        </AppText>
      ))}
      <Button {...action} variant="tonal" size="small" style={styles.action} />
    </HighlightCard>
  );
}

/** Offers the update of an outdated plan, or lists the time that did not fit. */
export function PlanNotice({
  input,
  summary,
}: {
  input: RevisionInput;
  summary: PlanSummary;
}): ReactElement | null {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const commitChanges = useCommitChanges();

  if (summary.status === 'complete') return null;
  if (summary.status === 'outdated') {
    return (
      <NoticeCard
        title={t('status.outdated')}
        lines={[t('update.explanation')]}
        action={{
          label: t('update.action'),
          icon: RefreshCw,
          onPress: () => commitChanges(buildPlanChanges(input), { undoMessage: t('update.done') }),
        }}
      />
    );
  }
  return (
    <NoticeCard
      title={t('status.incomplete')}
      lines={summary.progressList
        .filter(({ unplacedMinutes }) => unplacedMinutes > 0)
        .map(({ deadline, unplacedMinutes }) =>
          t('shortfall', { title: deadline.title, duration: formatDuration(unplacedMinutes) }),
        )}
      action={{
        label: t('settings.adjust'),
        icon: SlidersHorizontal,
        onPress: () => navigation.navigate('RevisionSettings'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.xl },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
