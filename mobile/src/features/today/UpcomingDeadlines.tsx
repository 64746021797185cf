import partition from 'lodash/partition';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { Deadline } from '../../domain/records/records';
import { useNow } from '../../services/useClock';
import { CollapsedDeadlineList } from '../deadlines/CollapsedDeadlineList';
import { DeadlineRow } from '../deadlines/DeadlineRow';

export function UpcomingDeadlines({ deadlines }: { deadlines: Deadline[] }): ReactElement | null {
  const { t } = useTranslation('today');
  const now = useNow();
  const [passedDeadlines, upcomingDeadlines] = partition(deadlines, ({ dueAt }) => dueAt < now);

  if (deadlines.length === 0) return null;
  return (
    <Section title={t('comingUp')}>
      {upcomingDeadlines.length > 0 && (
        <ListCard>
          {upcomingDeadlines.map((deadline) => (
            <DeadlineRow key={deadline.id} deadline={deadline} />
          ))}
        </ListCard>
      )}
      <CollapsedDeadlineList
        title={t('stillOpen', { count: passedDeadlines.length })}
        icon={Inbox}
        deadlines={passedDeadlines}
      />
    </Section>
  );
}
