import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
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
  const [isExpanded, setIsExpanded] = useState(false);

  if (deadlines.length === 0) return null;
  return (
    <>
      <ListCard>
        <ListRow
          title={title}
          leading={<IconTile icon={icon} tint="neutral" />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {isExpanded && (
        <PagedListCard
          items={[...deadlines].reverse()}
          pageSize={PAGE_SIZE}
          renderItem={(deadline) => (
            <DeadlineRow key={deadline.id} deadline={deadline} detail={detail} />
          )}
        />
      )}
    </>
  );
}
