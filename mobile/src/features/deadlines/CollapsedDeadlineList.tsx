import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { Deadline } from '../../domain/records/records';
import { DeadlineRow } from './DeadlineRow';

const PAGE_SIZE = 15;

type CollapsedDeadlineListProps = Pick<ComponentProps<typeof DeadlineRow>, 'detail'> & {
  title: string;
  icon: LucideIcon;
  deadlines: Deadline[];
};

/** One neutral row that expands to `deadlines`, last first and a page at a time. */
export function CollapsedDeadlineList({
  title,
  icon,
  deadlines,
  detail,
}: CollapsedDeadlineListProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;

  if (deadlines.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} tint="neutral" />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        aria-expanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {[...deadlines]
        .reverse()
        .slice(0, visibleCount)
        .map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} detail={detail} />
        ))}
      {isExpanded && visibleCount < deadlines.length && (
        <Button
          variant="text"
          label={t('actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
