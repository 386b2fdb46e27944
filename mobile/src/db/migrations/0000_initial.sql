CREATE TABLE `installation` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`seriesCode` text,
	`account` text,
	`cashOnHand` text,
	`stockRefreshedAt` text,
	`lastSyncAt` text
);
--> statement-breakpoint
CREATE TABLE `cashEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text,
	`state` text NOT NULL,
	`direction` text NOT NULL,
	`amount` text NOT NULL,
	`customerId` text,
	`customerName` text,
	`payerText` text,
	`createdAt` text NOT NULL,
	`issueDate` text NOT NULL,
	`note` text NOT NULL,
	`settlements` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cashEntriesByDate` ON `cashEntries` (`issueDate`,`createdAt`);--> statement-breakpoint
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
	`openItems` text NOT NULL,
	`packagingBalance` text NOT NULL,
	`appliedThrough` integer NOT NULL,
	`paymentDays` integer NOT NULL,
	`rebateGroupId` text,
	`searchText` text NOT NULL,
	`searchTaxId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customersByName` ON `customers` (`searchText`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`type` text NOT NULL,
	`state` text NOT NULL,
	`rejectReason` text,
	`undone` integer DEFAULT false NOT NULL,
	`madeHere` integer DEFAULT false NOT NULL,
	`customerId` text,
	`buyer` text,
	`warehouseId` text NOT NULL,
	`otherWarehouseId` text,
	`priceMode` text NOT NULL,
	`paymentMethod` text NOT NULL,
	`fiscalised` integer NOT NULL,
	`stockUnverified` integer NOT NULL,
	`createdAt` text NOT NULL,
	`issueDate` text NOT NULL,
	`dueDate` text,
	`deliveryDate` text,
	`correctsDocumentId` text,
	`correctsNumber` text,
	`replacesDocumentId` text,
	`sourceDocumentIds` text,
	`creditedBefore` text,
	`totalNet` text NOT NULL,
	`totalVat` text NOT NULL,
	`totalGross` text NOT NULL,
	`searchText` text NOT NULL,
	`note` text NOT NULL,
	`approvals` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documentsByDate` ON `documents` (`issueDate`,`createdAt`,`number`,`type`,`searchText`);--> statement-breakpoint
CREATE INDEX `documentsByState` ON `documents` (`state`,`issueDate`,`createdAt`,`number`,`type`,`searchText`);--> statement-breakpoint
CREATE INDEX `documentsByPayment` ON `documents` (`paymentMethod`,`issueDate`,`createdAt`,`type`,`state`);--> statement-breakpoint
CREATE INDEX `documentsByCustomer` ON `documents` (`customerId`,`issueDate`,`createdAt`);--> statement-breakpoint
CREATE INDEX `documentsWithSources` ON `documents` (`sourceDocumentIds`) WHERE "documents"."sourceDocumentIds" is not null;--> statement-breakpoint
CREATE INDEX `documentsBySale` ON `documents` (`correctsDocumentId`);--> statement-breakpoint
CREATE INDEX `documentsByReplaced` ON `documents` (`replacesDocumentId`);--> statement-breakpoint
CREATE TABLE `draftLines` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`draftId` text NOT NULL,
	`productId` text NOT NULL,
	`qty` text NOT NULL,
	`discountPct` text NOT NULL,
	`countState` text,
	`originLineId` text,
	`seenQuote` text NOT NULL,
	FOREIGN KEY (`draftId`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `draftLines_id_unique` ON `draftLines` (`id`);--> statement-breakpoint
CREATE INDEX `draftLinesByProduct` ON `draftLines` (`draftId`,`productId`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`customerId` text,
	`buyer` text,
	`priceMode` text NOT NULL,
	`paymentMethod` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`deliveryDate` text,
	`otherWarehouseId` text,
	`correctsDocumentId` text,
	`replacesDocumentId` text,
	`sourceDocumentIds` text,
	`approvals` text DEFAULT '[]' NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `movements` (
	`figure` text NOT NULL,
	`ownerId` text NOT NULL,
	`itemId` text NOT NULL,
	`sourceId` text NOT NULL,
	`sequence` integer,
	`change` text NOT NULL,
	`isCount` integer NOT NULL,
	`opens` text,
	PRIMARY KEY(`figure`, `ownerId`, `itemId`, `sourceId`)
);
--> statement-breakpoint
CREATE INDEX `movementsBySource` ON `movements` (`sourceId`);--> statement-breakpoint
CREATE TABLE `fiscalisations` (
	`documentId` text PRIMARY KEY NOT NULL,
	`requestId` text,
	`fiscalisedAt` text
);
--> statement-breakpoint
CREATE TABLE `numberSeries` (
	`type` text PRIMARY KEY NOT NULL,
	`prefix` text NOT NULL,
	`next` integer NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE `rebateRules` (
	`id` text PRIMARY KEY NOT NULL,
	`rebateGroupId` text NOT NULL,
	`productId` text,
	`categoryId` text,
	`percent` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rebateRulesByGroup` ON `rebateRules` (`rebateGroupId`,`productId`,`categoryId`);--> statement-breakpoint
CREATE TABLE `barcodes` (
	`productId` text NOT NULL,
	`code` text NOT NULL,
	PRIMARY KEY(`productId`, `code`)
);
--> statement-breakpoint
CREATE INDEX `barcodesByCode` ON `barcodes` (`code`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`isPackaging` integer DEFAULT false NOT NULL,
	`withdrawn` integer NOT NULL,
	`name` text NOT NULL,
	`sku` text NOT NULL,
	`unit` text NOT NULL,
	`vatRate` text NOT NULL,
	`netPrice` text NOT NULL,
	`costPrice` text NOT NULL,
	`weighted` integer NOT NULL,
	`scaleCode` text,
	`categoryId` text,
	`packagingId` text,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `productsByName` ON `products` (`searchText`);--> statement-breakpoint
CREATE INDEX `packagingByName` ON `products` (`searchText`) WHERE "products"."isPackaging";--> statement-breakpoint
CREATE INDEX `productsByScaleCode` ON `products` (`scaleCode`) WHERE "products"."scaleCode" is not null;--> statement-breakpoint
CREATE TABLE `promotions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`requiredItems` text NOT NULL,
	`rewardType` text NOT NULL,
	`rewardValue` text NOT NULL,
	`rewardProductId` text,
	`validFrom` text NOT NULL,
	`validTo` text NOT NULL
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
CREATE TABLE `stockLevels` (
	`warehouseId` text NOT NULL,
	`productId` text NOT NULL,
	`qty` text NOT NULL,
	`refreshedAt` text NOT NULL,
	`appliedThrough` integer NOT NULL,
	PRIMARY KEY(`warehouseId`, `productId`)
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