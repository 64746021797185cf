import memoize from 'lodash/memoize';
import { foldText } from '../../text/foldText';
import { ENTRY_KINDS, type CalendarEntry, type EntryKind } from '../calendar/calendarEntry';
import { groupToMap } from '../groupToMap';

/** Whole words in the seven languages, as `foldText` returns them. */
const KIND_PATTERNS = {
  class:
    /\b(class|lectures?|(lec|tut|pra|lab|sem)\d*|tutorial|seminar(io|ium)?|practical|workshop|vorlesung|ubung|praktikum|tutorium|clase|practicas?|cours|cm|td|tp|lezione|laborator(y|io|ium)|wykład|cwiczenia|aula)\b/,
  exam: /\b(exam(s|ination|en|e)?|midterm|final|test|quiz|\w*klausur|\w*prufung|parcial|partiel|controle|esame|appello|egzamin|kolokwium|sprawdzian|prova)\b/,
  assignment:
    /\b(due|deadline|assignment|homework|coursework|problem set|submission|abgabe|hausaufgabe|fallig|entrega|tarea|devoir|rendu|consegna|scadenza|zadanie|tarefa)\b/,
};

const COURSE_CODE_PATTERN = /\b(?!LEC|TUT|PRA|LAB|SEM)[A-Z]{2,5}[\s-]?\d{3,5}[A-Z]?\d?\b/;
const BRACKETED_COURSE_PATTERN = /\[([^[\]]+)\]$/;
const SEGMENT_SEPARATOR_PATTERN = /\s[-–—/]\s|[:,;|()[\]\n]/;

/** A title that repeats more often than this is a class, even with a word such as "test" in it. */
const MAX_DEADLINE_REPEAT_COUNT = 3;

export type Classification = {
  entry: CalendarEntry;
  kind: EntryKind;
  /** Equal for the entries of one course. */
  courseKey: string;
  courseName: string;
  /** False when `courseName` is only the title of an entry that names no course. */
  hasCourse: boolean;
};

type TitleParts = { code?: string; bracketedCourse?: string; stem: string; kinds: EntryKind[] };

export function findCourseCode(text: string): string | undefined {
  return COURSE_CODE_PATTERN.exec(text)?.[0].replace(/[\s-]/, '');
}

function listNamedKinds(text: string): EntryKind[] {
  const foldedText = foldText(text);
  return (['assignment', 'exam', 'class'] as const).filter((kind) =>
    KIND_PATTERNS[kind].test(foldedText),
  );
}

/** Removes words such as "Lecture", each with the number that follows it. */
function removeKindWords(segment: string): string {
  const words = segment.trim().split(/\s+/);
  const isKindWord = words.map((word) => listNamedKinds(word).length > 0);
  return words
    .filter((word, index) => !isKindWord[index] && !(isKindWord[index - 1] && /^#?\d+$/.test(word)))
    .join(' ');
}

/** The stem of "MA101: Linear Algebra - Lecture" is "Linear Algebra". */
function parseTitle(title: string): TitleParts {
  const bracketedText = BRACKETED_COURSE_PATTERN.exec(title)?.[1]?.trim();
  const segments = title.replace(COURSE_CODE_PATTERN, '').split(SEGMENT_SEPARATOR_PATTERN);
  return {
    code: findCourseCode(title),
    bracketedCourse: bracketedText && removeKindWords(bracketedText) ? bracketedText : undefined,
    stem: segments.map(removeKindWords).find((segment) => segment.length > 1) ?? '',
    kinds: listNamedKinds(title),
  };
}

function inferKind(
  { isAllDay, startAt, endAt }: CalendarEntry,
  evidence: { namedKinds: EntryKind[]; namesCourse: boolean; repeatCount: number },
): EntryKind {
  const { namedKinds, namesCourse, repeatCount } = evidence;
  const deadlineKind = namedKinds.find((kind) => kind !== 'class');
  if (startAt === endAt) return deadlineKind ?? 'assignment';
  if (isAllDay) return deadlineKind ?? (namesCourse ? 'assignment' : 'event');
  if (deadlineKind && repeatCount <= MAX_DEADLINE_REPEAT_COUNT) return deadlineKind;
  return namesCourse || namedKinds.includes('class') || repeatCount > 1 ? 'class' : 'event';
}

/** Proposes a course and a kind for each entry, from its title, categories and duration. */
export function classifyEntries(entries: CalendarEntry[]): Classification[] {
  const entriesByTitle = groupToMap(entries, ({ title }) => title);
  const getTitleParts = memoize(parseTitle);
  const getCourseKey = memoize((course: string) => foldText(findCourseCode(course) ?? course));

  return entries.map((entry) => {
    const { title, categories } = entry;
    // Dogear's export states the kind and then the subject as categories.
    const statedKind = ENTRY_KINDS.find((kind) => kind === categories[0]);
    if (statedKind) {
      const [, subjectName] = categories;
      const courseName = subjectName ?? title;
      const courseKey = getCourseKey(courseName);
      return { entry, kind: statedKind, courseKey, courseName, hasCourse: Boolean(subjectName) };
    }

    const { code, bracketedCourse, stem, kinds } = getTitleParts(title);
    const kind = inferKind(entry, {
      namedKinds: [...kinds, ...categories.flatMap((category) => getTitleParts(category).kinds)],
      namesCourse: Boolean(code ?? bracketedCourse),
      repeatCount: entriesByTitle.get(title)?.length ?? 1,
    });
    // Learning platforms put the course in CATEGORIES. Timetables put the type of session there.
    const isDeadline = kind === 'exam' || kind === 'assignment';
    const category = isDeadline ? categories.find((name) => getTitleParts(name).stem) : undefined;
    const course = bracketedCourse ?? code ?? category;
    return {
      entry,
      kind,
      courseKey: getCourseKey(course ?? (stem || title)),
      courseName: (kind === 'class' && !bracketedCourse && stem) || course || stem || title,
      hasCourse: kind === 'class' || course !== undefined,
    };
  });
}
