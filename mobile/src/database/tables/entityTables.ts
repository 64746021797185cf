import type { EntityRecord, EntityType } from '../../domain/records/records';
import * as everyday from './everyday.tables';
import * as house from './house.tables';
import * as planner from './planner.tables';
import * as study from './study.tables';
import * as wellbeing from './wellbeing.tables';

/** The `satisfies` clause stops compilation when a table and the server's schema disagree. */
export const entityTables = {
  semester: planner.semesters,
  holiday: planner.holidays,
  subject: planner.subjects,
  class: planner.classes,
  classException: planner.classExceptions,
  calendarEvent: planner.calendarEvents,
  deadline: planner.deadlines,
  importExclusion: planner.importExclusions,
  dailyFocus: planner.dailyFocuses,
  focusSession: study.focusSessions,
  studyBlock: study.studyBlocks,
  revisionSettings: study.revisionSettings,
  grade: study.grades,
  deck: study.decks,
  card: study.cards,
  gameResult: study.gameResults,
  habit: wellbeing.habits,
  habitLog: wellbeing.habitLogs,
  mood: wellbeing.moods,
  sleep: wellbeing.sleeps,
  meal: everyday.meals,
  budget: everyday.budgets,
  budgetEntry: everyday.budgetEntries,
  movement: everyday.movements,
  room: everyday.rooms,
  shoppingItem: house.shoppingItems,
  chore: house.chores,
  expense: house.expenses,
  repayment: house.repayments,
} satisfies { [Type in EntityType]: { $inferSelect: EntityRecord<Type> } };

export const HOUSE_ENTITY_TYPES = ['shoppingItem', 'chore', 'expense', 'repayment'] as const;
