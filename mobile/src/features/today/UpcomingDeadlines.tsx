import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import type { Deadline } from '../../domain/records/records';
import { DeadlineRow } from '../deadlines/DeadlineRow';

export function UpcomingDeadlines({ deadlines }: { deadlines: Deadline[] }): ReactElement | null {
  const { t } = useTranslation('today');

  if (deadlines.length === 0) return null;
  return (
    <Section title={t('comingUp')}>
      <ListCard>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} />
        ))}
      </ListCard>
    </Section>
  );
}
