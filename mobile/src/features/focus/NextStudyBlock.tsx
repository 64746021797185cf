import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { findNextBlock } from '../../domain/revision/studyBlocks';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';
import { useTodayBlocks } from '../revision/useStudyBlocks';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

/** Starts the timer of today's next open study block. */
export function NextStudyBlock(): ReactElement | null {
  const { t } = useTranslation(['focus', 'revision']);
  const { formatDuration } = useFormatter();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const now = useNow();
  const block = findNextBlock(useTodayBlocks() ?? [], now);
  if (!block) return null;

  const { title, subjectId } = block.deadline;
  const { name, icon, tint } = getSubject(subjectId);
  const subtitle = joinDetails(name, formatDuration(block.minutes));
  return (
    <Section title={t('setup.nextBlock')}>
      <ListCard>
        <ListRow
          title={title}
          subtitle={subtitle}
          spokenLabel={joinSpoken(t('revision:startNext'), title, subtitle)}
          leading={<IconTile icon={icon} tint={tint} />}
          trailing={<Icon icon={Play} />}
          onPress={() => navigation.navigate('Focus', { studyBlockId: block.id })}
        />
      </ListCard>
    </Section>
  );
}
