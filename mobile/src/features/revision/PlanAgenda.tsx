import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Coffee from 'lucide-react-native/icons/coffee';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/form/Hint';
import { joinSpoken } from '../../components/joinText';
import { Section } from '../../components/Section';
import {
  buildAgenda,
  calculateDraggedStart,
  isBusyRow,
  type AgendaRow,
} from '../../domain/revision/agenda';
import { findDeadlineForDate } from '../../domain/revision/placement';
import { isRestDay } from '../../domain/revision/revisionInput';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { BusyRow, calculateGapHeight, GapRow, NightRow, TimedRow } from './AgendaRows';
import { BlockCard } from './BlockCard';
import type { DragEvent } from './useAutoScroll';
import type { BlockDrag, DragPosition } from './useBlockDrag';
import type { RevisionData } from './useRevisionData';

type PlanAgendaProps = { data: RevisionData; date: LocalDate; drag: BlockDrag };

function Timeline({
  data,
  rows,
  drag,
}: Omit<PlanAgendaProps, 'date'> & { rows: AgendaRow[] }): ReactElement {
  const rowHeights = useRef(new Map<string, number>());
  const { activeDrag, autoScroll, updateDrag, endDrag } = drag;

  function toDragPosition(rowIndex: number, event: DragEvent): DragPosition {
    const measuredRows = rows.map((row) => ({
      ...row,
      height: rowHeights.current.get(row.key) ?? calculateGapHeight(row),
    }));
    const startMinute = calculateDraggedStart(measuredRows, rowIndex, event.translationY);
    return { x: event.absoluteX, y: event.absoluteY, startMinute };
  }

  return (
    <View style={styles.raised}>
      {rows.map((row, index) => {
        const preview = activeDrag?.block.id === row.key ? activeDrag.placement : undefined;
        return (
          <View
            key={row.key}
            onLayout={({ nativeEvent }) =>
              rowHeights.current.set(row.key, nativeEvent.layout.height)
            }
            style={[row.type === 'block' && styles.raised, preview && styles.dragged]}
          >
            {row.type === 'block' && (
              <TimedRow minute={row.start}>
                <BlockCard
                  input={data}
                  block={row.block}
                  autoScroll={autoScroll}
                  preview={preview}
                  onDrag={(event) => updateDrag(row.block, toDragPosition(index, event))}
                  onDrop={(event) => endDrag(row.block, event && toDragPosition(index, event))}
                />
              </TimedRow>
            )}
            {row.type === 'gap' && <GapRow gap={row} />}
            {isBusyRow(row) && <BusyRow period={row} />}
          </View>
        );
      })}
      <NightRow />
    </View>
  );
}

export function PlanAgenda({ data, date, drag }: PlanAgendaProps): ReactElement {
  const { t } = useTranslation(['revision', 'common']);
  const navigation = useNavigation();
  const { formatDuration, formatRelativeDate } = useFormatter();
  const rows = buildAgenda(data, date);
  const totalMinutes = sumBy(rows, (row) => (row.type === 'block' ? row.block.minutes : 0));
  const title = formatRelativeDate(date, getDatePart(data.now), 'weekdayDayMonth');
  const addAction = findDeadlineForDate(data, date) && {
    label: t('common:actions.add'),
    spokenLabel: joinSpoken(t('addBlock'), title),
    icon: Plus,
    onPress: () => navigation.navigate('StudyBlockEditor', { date }),
  };

  if (totalMinutes === 0) {
    return (
      <Section title={title} action={addAction}>
        <Hint
          icon={Coffee}
          text={t(isRestDay(date, data.settings) ? 'agenda.restDay' : 'agenda.noBlocks')}
        />
        <View>
          {rows.filter(isBusyRow).map((row) => (
            <BusyRow key={row.key} period={row} />
          ))}
        </View>
      </Section>
    );
  }
  return (
    <Section title={title} detail={formatDuration(totalMinutes)} action={addAction}>
      <Timeline data={data} rows={rows} drag={drag} />
      <Hint icon={GripVertical} text={t('move.hint')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
  dragged: { zIndex: 2 },
});
