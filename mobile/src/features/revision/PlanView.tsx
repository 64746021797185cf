import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import type { PlanSummary } from '../../domain/revision/planStatus';
import { findNextBlock } from '../../domain/revision/studyBlocks';
import { getDatePart } from '../../domain/time/localTime';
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
        onPress={() => navigation.navigate('StudyBlockEditor', {})}
      />
    );
  }

  return (
    <PlanFrame footer={renderFooter()}>
      {plus && <PlanNotice input={data} summary={summary} />}
      <PlanOverview
        data={data}
        summary={summary}
        selectedDate={selectedDate}
        onSelectDate={setChosenDate}
      />
      <PlanAgenda data={data} date={selectedDate} drag={drag} />
      <DeferredContent>
        <ProgressList progressList={summary.progressList} />
      </DeferredContent>
    </PlanFrame>
  );
}
