import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../../components/useRequiredContext';
import { subjects as subjectTable } from '../../database/tables/planner.tables';
import type { Subject } from '../../domain/records/records';
import type { SubjectIconName } from '../../domain/subjects/suggestSubjectStyle';
import { TINT_NAMES, type TintName } from '../../theme/tints';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { SUBJECT_ICONS } from './subjectIcons';

export type SubjectAppearance = { name: string; icon: LucideIcon; tint: TintName };

/** Returns "No subject" for a missing id and for the id of a deleted subject. */
export type SubjectLookup = (subjectId: string | null | undefined) => SubjectAppearance;

const SubjectsContext = createContext<{ subjects: Subject[]; getSubject: SubjectLookup } | null>(
  null,
);

export function toSubjectAppearance({
  name,
  icon,
  color,
}: Pick<Subject, 'name' | 'icon' | 'color'>): SubjectAppearance {
  return {
    name,
    icon: SUBJECT_ICONS[icon as SubjectIconName] ?? Bookmark,
    tint: TINT_NAMES.find((tint) => tint === color) ?? 'gray',
  };
}

/** Nearly every screen shows subjects, so they are loaded once, before any screen renders. */
export function SubjectsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation('subjects');
  const subjects = useDatabaseQuery({
    key: ['subjects'],
    dependsOn: ['subject'],
    read: (orm) => orm.select().from(subjectTable).orderBy(subjectTable.id),
  });

  const value = useMemo(() => {
    if (!subjects) return null;
    const appearancesById = new Map(
      subjects.map((subject) => [subject.id, toSubjectAppearance(subject)]),
    );
    const fallback: SubjectAppearance = { name: t('noSubject'), icon: Bookmark, tint: 'gray' };
    const getSubject: SubjectLookup = (subjectId) =>
      appearancesById.get(subjectId ?? '') ?? fallback;
    return { subjects, getSubject };
  }, [subjects, t]);

  return value && <SubjectsContext value={value}>{children}</SubjectsContext>;
}

/** In order of creation. */
export function useSubjects(): Subject[] {
  return useRequiredContext(SubjectsContext, 'SubjectsProvider').subjects;
}

export function useSubjectLookup(): SubjectLookup {
  return useRequiredContext(SubjectsContext, 'SubjectsProvider').getSubject;
}
