CREATE TABLE `installation` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`seriesCode` text,
	`account` text,
	`lastSyncAt` text
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`taxId` text,
	`address` text NOT NULL,
	`contactName` text,
	`phone` text,
	`email` text,
	`routeDay` integer,
	`creditLimit` text NOT NULL,
	`balance` text NOT NULL,
	`paymentDays` integer NOT NULL,
	`rebateGroupId` text,
	`searchText` text NOT NULL,
	`searchTaxId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customersByName` ON `customers` (`searchText`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`method` text NOT NULL,
	`path` text NOT NULL,
	`body` text NOT NULL,
	`title` text NOT NULL,
	`subtitle` text NOT NULL,
	`createdAt` text NOT NULL,
	`pausedUntil` integer,
	`tried` integer DEFAULT false NOT NULL,
	`failed` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text
);
--> statement-breakpoint
CREATE INDEX `outboxByEntity` ON `outbox` (`entity`,`entityId`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cursors` (
	`dataSet` text PRIMARY KEY NOT NULL,
	`since` text NOT NULL,
	`afterId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unconfirmedRows` (
	`dataSet` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`dataSet`, `id`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`customerId` text,
	`planId` text,
	`position` integer,
	`title` text NOT NULL,
	`instructions` text NOT NULL,
	`dueDate` text NOT NULL,
	`checklist` text NOT NULL,
	`state` text NOT NULL,
	`reason` text,
	`reasonDetails` text,
	`notes` text NOT NULL,
	`finishedAt` text,
	`followUpOf` text,
	`searchText` text NOT NULL,
	`editedHere` integer DEFAULT false NOT NULL,
	`withdrawn` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasksByDueDate` ON `tasks` (`dueDate`);--> statement-breakpoint
CREATE INDEX `tasksByState` ON `tasks` (`state`,`dueDate`);--> statement-breakpoint
CREATE INDEX `tasksByPlan` ON `tasks` (`planId`);--> statement-breakpoint
CREATE INDEX `tasksByOriginal` ON `tasks` (`followUpOf`);--> statement-breakpoint
CREATE INDEX `tasksByFinish` ON `tasks` (`finishedAt`);--> statement-breakpoint
CREATE INDEX `tasksByCustomer` ON `tasks` (`customerId`,`state`);