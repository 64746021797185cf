CREATE TABLE `importExclusions` (
	`id` text PRIMARY KEY NOT NULL,
	`importSource` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `classes` ADD `createdOn` text;--> statement-breakpoint
UPDATE syncState SET cursors = (SELECT json_group_object(key, 0) FROM json_each(cursors));
