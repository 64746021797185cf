import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { BlockCheckbox } from './BlockCheckbox';
import { useBlockFormatter } from './useBlockFormatter';

const TodayBlockRow = memo(function TodayBlockRow({
  block,
}: {
  block: StudyBlockWithDeadline;
}): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const formatBlockHours = useBlockFormatter();
  const getSubject = useSubjectLookup();
  const { title, subjectId } = block.deadline;
  const subtitle = joinDetails(formatBlockHours(block), getSubject(subjectId).name);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      spokenLabel={joinSpoken(t('block'), title, subtitle)}
      isStruckThrough={block.done}
      leadingControl={<BlockCheckbox block={block} title={title} />}
      trailingControl={
        !block.done && (
          <IconButton
            icon={Play}
            label={joinSpoken(t('startTimer'), title, formatBlockHours(block))}
            onPress={() => navigation.navigate('Focus', { studyBlockId: block.id })}
          />
        )
      }
      onPress={() => navigation.navigate('StudyBlockEditor', { studyBlockId: block.id })}
    />
  );
});

export function TodayStudyBlocks({
  blocks,
}: {
  blocks: StudyBlockWithDeadline[];
}): ReactElement | null {
  const { t } = useTranslation('revision');
  const { formatDuration } = useFormatter();

  if (blocks.length === 0) return null;
  return (
    <Section title={t('name')} detail={formatDuration(sumBy(blocks, 'minutes'))}>
      <ListCard>
        {blocks.map((block) => (
          <TodayBlockRow key={block.id} block={block} />
        ))}
      </ListCard>
    </Section>
  );
}
