import partition from 'lodash/partition';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList } from '../../../components/CardSectionList';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { useToday } from '../../../services/useClock';
import { ChoreRow } from './ChoreRow';
import { useChores } from './useChores';

export const ChoreList = memo(function ChoreList(): ReactElement | null {
  const { t } = useTranslation('house');
  const today = useToday();
  const choreLists = useChores();
  if (!choreLists) return null;

  const { openChores, doneChores } = choreLists;
  if (openChores.length === 0 && doneChores.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={BrushCleaning}
          tint="purple"
          title={t('chores.emptyTitle')}
          message={t('chores.emptyMessage')}
        />
      </ScreenScrollView>
    );
  }

  const [dueChores, upcomingChores] = partition(openChores, ({ dueOn }) => dueOn <= today);
  return (
    <CardSectionList
      sections={[
        { key: 'due', title: t('chores.due'), items: dueChores },
        { key: 'upcoming', title: t('chores.upcoming'), items: upcomingChores },
        { key: 'done', title: t('chores.done'), items: doneChores },
      ]}
      renderItem={(chore) => <ChoreRow chore={chore} />}
    />
  );
});
