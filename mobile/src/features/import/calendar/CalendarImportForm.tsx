import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardSectionList, type CardSection } from '../../../components/CardSectionList';
import { StackScreen } from '../../../components/layout/StackScreen';
import { getGroupSubjectId, type EntryGroup } from '../../../domain/import/plan/buildImportPlan';
import type { ImportedRecord } from '../../../domain/import/plan/importedRecords';
import { useSubjects } from '../../subjects/SubjectsProvider';
import { ChooseFileButton } from '../ChooseFileButton';
import { CalendarSummary } from './CalendarSummary';
import { GroupRow } from './GroupRow';
import { GroupSheet } from './GroupSheet';
import { MissingRecordRow } from './MissingRecordRow';
import { useCalendarImport } from './useCalendarImport';
import type { CalendarPreview } from './useCalendarPreview';

type ListItem = EntryGroup | ImportedRecord;
type CalendarImportFormProps = { preview: CalendarPreview; onChooseFile: () => void };

const NO_SUBJECT_KEY = 'noSubject';

function getSubjectKey(group: EntryGroup): string {
  return getGroupSubjectId(group) ?? NO_SUBJECT_KEY;
}

export function CalendarImportForm({
  preview,
  onChooseFile,
}: CalendarImportFormProps): ReactElement {
  const { t } = useTranslation(['calendarImport', 'common', 'subjects']);
  const { proposedSubjects, missingRecords } = preview.plan;
  const { groups, updateGroup, removedIds, setRemovedIds, selectedCount, isSaving, saveImport } =
    useCalendarImport(preview.plan);
  const [openGroupId, setOpenGroupId] = useState<string | null>(null);
  const existingSubjects = useSubjects();
  const subjects = [...existingSubjects, ...proposedSubjects];
  const subjectsById = keyBy(subjects, 'id');
  const [excludedGroups, otherGroups] = partition(groups, 'isExcluded');
  const groupsBySubject = groupBy(otherGroups, getSubjectKey);
  const openGroup = groups.find(({ id }) => id === openGroupId);
  const removesAll = removedIds.length === missingRecords.length;

  const sections: CardSection<ListItem>[] = [
    {
      key: 'missing',
      title: t('missing.heading'),
      action: {
        label: t(removesAll ? 'missing.keepAll' : 'missing.removeAll'),
        onPress: () => setRemovedIds(removesAll ? [] : missingRecords.map(({ id }) => id)),
      },
      items: missingRecords,
    },
    { key: 'excluded', title: t('excluded'), items: excludedGroups },
    ...subjects.map((subject) => ({
      key: subject.id,
      title: subject.name,
      detail: existingSubjects.includes(subject) ? undefined : t('group.newSubject'),
      items: groupsBySubject[subject.id] ?? [],
    })),
    {
      key: NO_SUBJECT_KEY,
      title: t('subjects:noSubject'),
      items: groupsBySubject[NO_SUBJECT_KEY] ?? [],
    },
  ];

  function renderItem(item: ListItem): ReactElement {
    return 'entries' in item ? (
      <GroupRow
        group={item}
        subject={subjectsById[getSubjectKey(item)]}
        onChange={updateGroup}
        onPress={() => setOpenGroupId(item.id)}
      />
    ) : (
      <MissingRecordRow
        record={item}
        isRemoved={removedIds.includes(item.id)}
        onToggle={() => setRemovedIds(xor(removedIds, [item.id]))}
      />
    );
  }

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={
        <>
          <Button
            label={
              selectedCount > 0 ? t('submit', { count: selectedCount }) : t('common:actions.save')
            }
            isDisabled={selectedCount + removedIds.length === 0}
            isLoading={isSaving}
            onPress={saveImport}
          />
          <ChooseFileButton hasFile isSecondary onPress={onChooseFile} />
        </>
      }
    >
      <CardSectionList
        header={<CalendarSummary {...preview} />}
        sections={sections}
        renderItem={renderItem}
      />
      {openGroup && (
        <GroupSheet
          group={openGroup}
          subjects={[
            ...existingSubjects,
            ...proposedSubjects.filter(
              ({ id }) => id in groupsBySubject || id === openGroup.courseSubjectId,
            ),
          ]}
          onChange={updateGroup}
          onClose={() => setOpenGroupId(null)}
        />
      )}
    </StackScreen>
  );
}
