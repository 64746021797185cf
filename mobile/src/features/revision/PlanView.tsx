import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { useContentPadding } from '../../components/layout/ScreenScrollView';
import type { PlanSummary } from '../../domain/revision/planStatus';
import { findNextBlock } from '../../domain/revision/studyBlocks';
import { getDatePart } from '../../domain/time/localTime';
import { spacing } from '../../theme/tokens';
import { useEntitlement } from '../plus/useEntitlement';
import { DateDropTargets } from './DateDropTargets';
import { PlanAgenda } from './PlanAgenda';
import { PlanFrame } from './PlanFrame';
import { PlanNotice } from './PlanNotice';
import { PlanOverview } from './PlanOverview';
import { ProgressList } from './ProgressList';
import { useBlockDrag } from './useBlockDrag';
import type { RevisionData } from './useRevisionData';

export function PlanView({
  data,
  summary,
}: {
  data: RevisionData;
  summary: PlanSummary;
}): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const { plus } = useEntitlement();
  const today = getDatePart(data.now);
  const nextBlock = findNextBlock(data.blocks, data.now);
  const [chosenDate, setChosenDate] = useState(getDatePart(nextBlock?.start ?? data.now));
  const selectedDate = chosenDate < today ? today : chosenDate;
  const drag = useBlockDrag(data, selectedDate);
  const { scrollViewRef, handleScroll, measureViewport, measureDropArea } = drag.autoScroll;
  const contentPadding = useContentPadding();

  function renderFooter(): ReactElement {
    if (drag.activeDrag) {
      const { date, block } = drag.activeDrag;
      return (
        <DateDropTargets
          dates={drag.targetDates}
          activeDate={date}
          dueDate={getDatePart(block.deadline.dueAt)}
        />
      );
    }
    return nextBlock ? (
      <Button
        label={t('startNext')}
        icon={Play}
        onPress={() => navigation.navigate('Focus', { studyBlockId: nextBlock.id })}
      />
    ) : (
      <Button
        variant="tonal"
        label={t('addBlock')}
        onPress={() => navigation.navigate('StudyBlockEditor', { date: selectedDate })}
      />
    );
  }

  return (
    <PlanFrame footer={renderFooter()} isScrollable={false}>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        onLayout={measureViewport}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {plus && <PlanNotice input={data} summary={summary} />}
        <PlanOverview
          data={data}
          summary={summary}
          selectedDate={selectedDate}
          onSelectDate={setChosenDate}
        />
        <View onLayout={measureDropArea} style={styles.agenda}>
          <PlanAgenda data={data} date={selectedDate} drag={drag} />
        </View>
        <DeferredContent>
          <ProgressList progressList={summary.progressList} />
        </DeferredContent>
      </Animated.ScrollView>
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  agenda: { zIndex: 1 },
});
