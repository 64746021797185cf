import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeferredContent } from '../../components/DeferredContent';
import { IconIllustration } from '../../components/IconIllustration';
import { PeriodPager } from '../../components/PeriodPager';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { usePeriodPager } from '../../components/usePeriodPager';
import { summarizeFocusSessions } from '../../domain/focus/summarizeFocusSessions';
import { spacing } from '../../theme/tokens';
import { useSubjects } from '../subjects/SubjectsProvider';
import { FocusChart } from './FocusChart';
import { FocusSessionList } from './FocusSessionList';
import { useFocusSessions } from './useFocusSessions';

/** One week's chart and sessions, starting with the current week. */
export const FocusHistory = memo(function FocusHistory(): ReactElement | null {
  const { t } = useTranslation('focus');
  const subjectIds = useSubjects().map(({ id }) => id);
  const { range: week, pagerProps } = usePeriodPager('week');
  const sessions = useFocusSessions(week);

  if (!sessions) return null;
  return (
    <>
      <Section title={t('history.title')}>
        <Card style={styles.card}>
          <PeriodPager {...pagerProps} />
          {sessions.length > 0 ? (
            <FocusChart summary={summarizeFocusSessions(sessions, week, subjectIds)} />
          ) : (
            <Column gap="sm" align="center">
              <IconIllustration icon={ChartColumn} />
              <AppText variant="caption" align="center">
                {t('history.empty')}
              </AppText>
            </Column>
          )}
        </Card>
      </Section>
      <DeferredContent>
        {sessions.length > 0 && <FocusSessionList key={week.start} sessions={sessions} />}
      </DeferredContent>
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
