CREATE TABLE `budgetEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`amountCents` integer NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`isIncome` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `budgetEntries_date` ON `budgetEntries` (`date`);--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`limitCents` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`slot` text NOT NULL,
	`text` text NOT NULL,
	`ingredients` text
);
--> statement-breakpoint
CREATE INDEX `meals_date` ON `meals` (`date`);--> statement-breakpoint
CREATE TABLE `movements` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`minutes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `movements_date` ON `movements` (`date`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`building` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`freeSlots` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chores` (
	`id` text PRIMARY KEY NOT NULL,
	`houseId` text NOT NULL,
	`title` text NOT NULL,
	`assigneeId` text,
	`dueOn` text NOT NULL,
	`done` integer NOT NULL,
	`repeatIntervalDays` integer,
	`rotatesAssignee` integer
);
--> statement-breakpoint
CREATE INDEX `chores_done_dueOn` ON `chores` (`done`,`dueOn`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`houseId` text NOT NULL,
	`title` text NOT NULL,
	`payerId` text NOT NULL,
	`amountCents` integer NOT NULL,
	`splitIds` text NOT NULL,
	`date` text NOT NULL,
	`category` text
);
--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE TABLE `houses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`joinCode` text NOT NULL,
	`ownerId` text NOT NULL,
	`currency` text NOT NULL,
	`members` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`houseId` text NOT NULL,
	`payerId` text NOT NULL,
	`recipientId` text NOT NULL,
	`amountCents` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shoppingItems` (
	`id` text PRIMARY KEY NOT NULL,
	`houseId` text,
	`text` text NOT NULL,
	`checked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `calendarEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`startAt` text NOT NULL,
	`endAt` text NOT NULL,
	`isAllDay` integer NOT NULL,
	`location` text NOT NULL,
	`subjectId` text,
	`recurrenceEndDate` text,
	`seriesId` text,
	`importSource` text
);
--> statement-breakpoint
CREATE INDEX `calendarEvents_endAt` ON `calendarEvents` (`endAt`);--> statement-breakpoint
CREATE INDEX `calendarEvents_recurrenceEndDate` ON `calendarEvents` (`recurrenceEndDate`);--> statement-breakpoint
CREATE INDEX `calendarEvents_subjectId` ON `calendarEvents` (`subjectId`);--> statement-breakpoint
CREATE TABLE `classExceptions` (
	`id` text PRIMARY KEY NOT NULL,
	`classId` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`newDate` text,
	`newStart` text,
	`newEndTime` text,
	`newRoom` text
);
--> statement-breakpoint
CREATE INDEX `classExceptions_classId` ON `classExceptions` (`classId`);--> statement-breakpoint
CREATE INDEX `classExceptions_date` ON `classExceptions` (`date`);--> statement-breakpoint
CREATE INDEX `classExceptions_newDate` ON `classExceptions` (`newDate`);--> statement-breakpoint
CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text NOT NULL,
	`semesterId` text NOT NULL,
	`weekdays` text NOT NULL,
	`startTime` text NOT NULL,
	`endTime` text NOT NULL,
	`room` text NOT NULL,
	`rotation` text NOT NULL,
	`startDate` text,
	`endDate` text,
	`seriesId` text
);
--> statement-breakpoint
CREATE INDEX `classes_semesterId` ON `classes` (`semesterId`);--> statement-breakpoint
CREATE TABLE `dailyFocuses` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deadlines` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`dueAt` text NOT NULL,
	`hasDueTime` integer NOT NULL,
	`weight` real NOT NULL,
	`status` text NOT NULL,
	`note` text NOT NULL,
	`durationMinutes` integer,
	`room` text,
	`importSource` text
);
--> statement-breakpoint
CREATE INDEX `deadlines_dueAt` ON `deadlines` (`dueAt`);--> statement-breakpoint
CREATE INDEX `deadlines_status_dueAt` ON `deadlines` (`status`,`dueAt`);--> statement-breakpoint
CREATE INDEX `deadlines_subjectId` ON `deadlines` (`subjectId`);--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`pausesRotation` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `semesters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`rotationAnchorDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`targetGrade` real
);
--> statement-breakpoint
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`deckId` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`intervalDays` integer NOT NULL,
	`ease` real NOT NULL,
	`dueOn` text NOT NULL,
	`firstReviewedOn` text
);
--> statement-breakpoint
CREATE INDEX `cards_deckId_id` ON `cards` (`deckId`,`id`);--> statement-breakpoint
CREATE INDEX `cards_deckId_firstReviewedOn_dueOn` ON `cards` (`deckId`,`firstReviewedOn`,`dueOn`);--> statement-breakpoint
CREATE TABLE `decks` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`subjectId` text,
	`newCardsPerDay` integer
);
--> statement-breakpoint
CREATE TABLE `focusSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text,
	`startedAt` text NOT NULL,
	`minutes` integer NOT NULL,
	`completed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `focusSessions_startedAt` ON `focusSessions` (`startedAt`);--> statement-breakpoint
CREATE TABLE `gameResults` (
	`id` text PRIMARY KEY NOT NULL,
	`gameId` text NOT NULL,
	`score` integer NOT NULL,
	`playedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `gameResults_gameId_score` ON `gameResults` (`gameId`,`score`);--> statement-breakpoint
CREATE TABLE `grades` (
	`id` text PRIMARY KEY NOT NULL,
	`subjectId` text NOT NULL,
	`title` text NOT NULL,
	`score` real NOT NULL,
	`weight` real NOT NULL,
	`date` text NOT NULL,
	`deadlineId` text
);
--> statement-breakpoint
CREATE INDEX `grades_subjectId` ON `grades` (`subjectId`);--> statement-breakpoint
CREATE TABLE `revisionSettings` (
	`id` text PRIMARY KEY NOT NULL,
	`dailyMinutes` integer NOT NULL,
	`restWeekdays` text NOT NULL,
	`includesAssignments` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `studyBlocks` (
	`id` text PRIMARY KEY NOT NULL,
	`deadlineId` text NOT NULL,
	`start` text NOT NULL,
	`minutes` integer NOT NULL,
	`done` integer NOT NULL,
	`isPinned` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `studyBlocks_start` ON `studyBlocks` (`start`);--> statement-breakpoint
CREATE INDEX `studyBlocks_deadlineId` ON `studyBlocks` (`deadlineId`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`scopeId` text NOT NULL,
	`entityType` text NOT NULL,
	`id` text NOT NULL,
	`timestamp` text NOT NULL,
	`fields` text NOT NULL,
	`rejectionCode` text
);
--> statement-breakpoint
CREATE INDEX `outbox_id` ON `outbox` (`id`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`cursors` text NOT NULL,
	`clockOffsetMs` integer NOT NULL,
	`lastTimestamp` text NOT NULL,
	`lastServerTimestamp` text NOT NULL,
	`lastSyncedAt` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `syncState_accountId_unique` ON `syncState` (`accountId`);--> statement-breakpoint
CREATE TABLE `habitLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`habitId` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `habitLogs_date` ON `habitLogs` (`date`);--> statement-breakpoint
CREATE INDEX `habitLogs_habitId` ON `habitLogs` (`habitId`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`targetPerWeek` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `moods` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`score` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `moods_date` ON `moods` (`date`);--> statement-breakpoint
CREATE TABLE `sleeps` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`bedAt` text NOT NULL,
	`wakeAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleeps_date` ON `sleeps` (`date`);