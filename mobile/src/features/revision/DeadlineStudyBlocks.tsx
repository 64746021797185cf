import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Deadline, StudyBlock } from '../../domain/records/records';
import { isUpcoming } from '../../domain/revision/revisionInput';
import { getDatePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow, useToday } from '../../services/useClock';
import { BlockCheckbox } from './BlockCheckbox';
import { useBlockFormatter } from './useBlockFormatter';
import { useDeadlineBlocks } from './useStudyBlocks';

const COLLAPSED_ROW_COUNT = 3;

function DeadlineBlockRow({ block }: { block: StudyBlock }): ReactElement {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const formatBlockHours = useBlockFormatter();
  const title = formatRelativeDate(getDatePart(block.start), useToday(), 'shortWeekdayDayMonth');
  return (
    <ListRow
      title={title}
      subtitle={formatBlockHours(block)}
      isStruckThrough={block.done}
      leadingControl={<BlockCheckbox block={block} title={title} />}
      onPress={() => navigation.navigate('StudyBlockEditor', { studyBlockId: block.id })}
    />
  );
}

export function DeadlineStudyBlocks({ deadline }: { deadline: Deadline }): ReactElement | null {
  const { t } = useTranslation(['revision', 'common']);
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const now = useNow();
  const blocks = useDeadlineBlocks(deadline.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const canAddBlock = isUpcoming(deadline, now);

  if (!blocks || (blocks.length === 0 && !canAddBlock)) return null;
  // The blocks of earlier days come last.
  const sortedBlocks = sortBy(blocks, ({ start }) => start < getDatePart(now));
  const visibleBlocks = isExpanded ? sortedBlocks : sortedBlocks.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section
      title={t('studyTime')}
      detail={blocks.length > 0 ? formatDuration(sumBy(blocks, 'minutes')) : undefined}
    >
      <ListCard>
        {visibleBlocks.map((block) => (
          <DeadlineBlockRow key={block.id} block={block} />
        ))}
        {visibleBlocks.length < blocks.length && (
          <Button
            variant="text"
            size="small"
            label={t('common:actions.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {canAddBlock && (
          <ListRow
            title={t('addBlock')}
            leading={<IconTile icon={Plus} />}
            onPress={() => navigation.navigate('StudyBlockEditor', { deadlineId: deadline.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
