import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { TileGrid } from '../../components/Tile';
import { findSemester } from '../../domain/timetable/timetable';
import { DEADLINE_ICONS } from '../../features/deadlines/DeadlineRow';
import { NextExamCard } from '../../features/deadlines/NextExamCard';
import { useOutstandingDeadlines } from '../../features/deadlines/useDeadlines';
import { FlashcardsTile } from '../../features/flashcards/FlashcardsTile';
import { FocusTile } from '../../features/focus/FocusTile';
import { GamesRow } from '../../features/games/GamesRow';
import { GradesTile } from '../../features/grades/GradesTile';
import { UngradedExamPrompt } from '../../features/grades/UngradedExamPrompt';
import { PlanUpdatePrompt } from '../../features/revision/PlanUpdatePrompt';
import { RevisionTile } from '../../features/revision/RevisionTile';
import { useSemesters } from '../../features/schedule/useSchedule';
import { SubjectList } from '../../features/subjects/SubjectList';
import { useToday } from '../../services/useClock';

export function StudyScreen(): ReactElement {
  const { t } = useTranslation(['subjects', 'deadlines', 'common']);
  const navigation = useNavigation();
  const { requestChoice } = usePrompts();
  const semester = findSemester(useSemesters() ?? [], useToday());
  const deadlines = useOutstandingDeadlines();
  const nextExam = deadlines?.find(({ kind }) => kind === 'exam');

  async function openAddMenu(): Promise<void> {
    const choice = await requestChoice({
      title: t('common:actions.add'),
      options: [
        {
          value: 'assignment',
          label: t('deadlines:kind.assignment'),
          icon: DEADLINE_ICONS.assignment,
        },
        { value: 'exam', label: t('deadlines:kind.exam'), icon: DEADLINE_ICONS.exam },
        {
          value: 'testWeek',
          label: t('deadlines:testWeek.label'),
          description: t('deadlines:testWeek.description'),
          icon: CalendarRange,
        },
        { value: 'subject', label: t('subject'), icon: BookOpen },
      ],
    });
    if (choice === 'subject') navigation.navigate('SubjectEditor', {});
    else if (choice === 'testWeek') navigation.navigate('TestWeek');
    else if (choice) navigation.navigate('DeadlineEditor', { kind: choice });
  }

  return (
    <TabScreen
      caption={semester?.name || t('caption')}
      title={t('common:tabs.Study')}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('common:actions.add')}
          onPress={openAddMenu}
        />
      }
    >
      {deadlines && (
        <>
          {nextExam && <NextExamCard exam={nextExam} />}
          <TileGrid>
            <FocusTile />
            <RevisionTile />
            <FlashcardsTile />
            <GradesTile />
          </TileGrid>
          <GamesRow />
          <PlanUpdatePrompt />
          <UngradedExamPrompt />
          <SubjectList outstandingDeadlines={deadlines} />
        </>
      )}
    </TabScreen>
  );
}
