import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { buildPlanChanges } from '../../domain/revision/buildRevisionPlan';
import { canSettingsPlaceMore, type PlanSummary } from '../../domain/revision/planStatus';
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

type PlanNoticeProps = { input: RevisionInput; summary: PlanSummary };

function ShortfallNotice({ input, summary }: PlanNoticeProps): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const shortfalls = summary.progressList.filter(({ unplacedMinutes }) => unplacedMinutes > 0);
  const canAdjust = useMemo(() => canSettingsPlaceMore(input, summary), [input, summary]);

  return (
    <NoticeCard
      title={t('status.incomplete')}
      lines={shortfalls.map(({ deadline, unplacedMinutes }) =>
        t('shortfall', { title: deadline.title, duration: formatDuration(unplacedMinutes) }),
      )}
      action={
        canAdjust
          ? {
              label: t('settings.adjust'),
              icon: SlidersHorizontal,
              onPress: () => navigation.navigate('RevisionSettings'),
            }
          : {
              label: t('addBlock'),
              icon: Plus,
              onPress: () =>
                navigation.navigate('StudyBlockEditor', { deadlineId: shortfalls[0]?.deadline.id }),
            }
      }
    />
  );
}

/** Offers the update of an outdated plan, or lists the time that did not fit. */
export function PlanNotice({ input, summary }: PlanNoticeProps): ReactElement | null {
  const { t } = useTranslation('revision');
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
  return <ShortfallNotice input={input} summary={summary} />;
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.xl },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
