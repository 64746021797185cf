import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/form/Chip';
import { joinDetails } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { Section } from '../../../components/Section';
import { ENTRY_KINDS } from '../../../domain/import/calendar/calendarEntry';
import { getGroupSubjectId, type EntryGroup } from '../../../domain/import/plan/buildImportPlan';
import type { Subject } from '../../../domain/records/records';
import { toSubjectAppearance } from '../../subjects/SubjectsProvider';
import { useEntryFormatter } from './useEntryFormatter';

const VISIBLE_ENTRY_COUNT = 3;

type GroupSheetProps = {
  group: EntryGroup;
  subjects: Subject[];
  onChange: (group: EntryGroup) => void;
  onClose: () => void;
};

export function GroupSheet({ group, subjects, onChange, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['calendarImport', 'common', 'subjects']);
  const { formatStart } = useEntryFormatter();
  const subjectId = getGroupSubjectId(group);

  return (
    <Sheet
      title={group.title}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <Section title={t('group.kind')}>
        <ChipGroup>
          {ENTRY_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`kind.${kind}`)}
              isSelected={kind === group.kind}
              onPress={() => onChange({ ...group, kind })}
            />
          ))}
        </ChipGroup>
      </Section>
      {group.kind !== 'event' && (
        <Section title={t('group.subject')}>
          <ChipGroup>
            {subjects.map((subject) => {
              const { name, ...appearance } = toSubjectAppearance(subject);
              return (
                <Chip
                  key={subject.id}
                  {...appearance}
                  label={name}
                  isSelected={subject.id === subjectId}
                  onPress={() => onChange({ ...group, subjectId: subject.id })}
                />
              );
            })}
            {group.kind !== 'class' && (
              <Chip
                label={t('subjects:noSubject')}
                isSelected={subjectId === null}
                onPress={() => onChange({ ...group, subjectId: null })}
              />
            )}
          </ChipGroup>
        </Section>
      )}
      <Section
        title={t('summary.heading')}
        detail={t('entryCount', { count: group.entries.length })}
      >
        <ListCard>
          {group.entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry, index) => (
            <ListRow
              key={index}
              title={entry.title}
              subtitle={joinDetails(formatStart(entry), entry.location)}
            />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
