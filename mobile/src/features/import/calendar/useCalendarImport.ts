import { StackActions, useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/joinText';
import { useDiscardPrompt } from '../../../components/layout/useDiscardPrompt';
import type { Orm } from '../../../database/openDatabase';
import { buildImportChanges } from '../../../domain/import/plan/buildImportChanges';
import type { EntryGroup, ImportPlan } from '../../../domain/import/plan/buildImportPlan';
import { deleteRecord, type Change } from '../../../domain/records/changes';
import { useServices } from '../../../services/ServicesContext';
import { readDeadlineDeletions } from '../../deadlines/readDeadlineDeletions';
import { useImportCommit } from '../useImportCommit';

type CalendarImport = {
  groups: EntryGroup[];
  updateGroup: (group: EntryGroup) => void;
  /** The missing records that the user has chosen to remove. */
  removedIds: string[];
  setRemovedIds: (ids: string[]) => void;
  selectedCount: number;
  isSaving: boolean;
  saveImport: () => void;
};

export function useCalendarImport(plan: ImportPlan): CalendarImport {
  const { t } = useTranslation('calendarImport');
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { commitImport, isSaving } = useImportCommit();
  const [groups, setGroups] = useState(plan.groups);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const allowRemoval = useDiscardPrompt(groups !== plan.groups || removedIds.length > 0);
  const selectedCount = sumBy(groups, (group) => (group.isSelected ? group.entries.length : 0));

  async function buildChanges(orm: Orm): Promise<Change[]> {
    const { changes, replacedRecords } = buildImportChanges(plan, groups, generateId);
    const removedIdSet = new Set(removedIds);
    const [deadlines, events] = partition(
      [...replacedRecords, ...plan.missingRecords.filter(({ id }) => removedIdSet.has(id))],
      ({ entityType }) => entityType === 'deadline',
    );
    const deadlineIds = deadlines.map(({ id }) => id);
    return [
      ...changes,
      ...events.map(({ id }) => deleteRecord('calendarEvent', id)),
      ...(await readDeadlineDeletions(orm, deadlineIds)),
    ];
  }

  function saveImport(): void {
    commitImport({
      buildChanges,
      undoMessage: joinDetails(
        selectedCount > 0 && t('imported', { count: selectedCount }),
        removedIds.length > 0 && t('missing.removed', { count: removedIds.length }),
      ),
      onStored: () => {
        allowRemoval();
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      },
    });
  }

  function updateGroup(editedGroup: EntryGroup): void {
    setGroups((current) =>
      current.map((group) => (group.id === editedGroup.id ? editedGroup : group)),
    );
  }

  return { groups, updateGroup, removedIds, setRemovedIds, selectedCount, isSaving, saveImport };
}
