import type { components } from '../../api/schema.generated';

type Schemas = components['schemas'];

export type EntityType = keyof Schemas['Entities'];

/** Every field of an entity. An optional field that has no value is `null`. */
export type EntityFields<Type extends EntityType> = Required<Schemas['Entities'][Type]>;
export type EntityRecord<Type extends EntityType> = { id: string } & EntityFields<Type>;

export type Account = Schemas['Account'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type House = Schemas['House'];
export type HouseMember = Schemas['HouseMember'];

export type Semester = EntityRecord<'semester'>;
export type Holiday = EntityRecord<'holiday'>;
export type Subject = EntityRecord<'subject'>;
export type Class = EntityRecord<'class'>;
export type ClassException = EntityRecord<'classException'>;
export type CalendarEvent = EntityRecord<'calendarEvent'>;
export type Deadline = EntityRecord<'deadline'>;
export type ImportExclusion = EntityRecord<'importExclusion'>;
export type DailyFocus = EntityRecord<'dailyFocus'>;
export type FocusSession = EntityRecord<'focusSession'>;
export type StudyBlock = EntityRecord<'studyBlock'>;
export type Grade = EntityRecord<'grade'>;
export type Deck = EntityRecord<'deck'>;
export type Card = EntityRecord<'card'>;
export type GameResult = EntityRecord<'gameResult'>;
export type Habit = EntityRecord<'habit'>;
export type HabitLog = EntityRecord<'habitLog'>;
export type Mood = EntityRecord<'mood'>;
export type Sleep = EntityRecord<'sleep'>;
export type Meal = EntityRecord<'meal'>;
export type Budget = EntityRecord<'budget'>;
export type BudgetEntry = EntityRecord<'budgetEntry'>;
export type Movement = EntityRecord<'movement'>;
export type Room = EntityRecord<'room'>;
export type ShoppingItem = EntityRecord<'shoppingItem'>;
export type Chore = EntityRecord<'chore'>;
export type Expense = EntityRecord<'expense'>;
export type Repayment = EntityRecord<'repayment'>;
