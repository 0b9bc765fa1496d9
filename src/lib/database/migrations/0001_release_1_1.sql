CREATE TABLE `calibration_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`deviceSerial` text NOT NULL,
	`checkedAt` text NOT NULL,
	`isPassed` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calibration_checks_by_device` ON `calibration_checks` (`deviceSerial`,`checkedAt`);--> statement-breakpoint
CREATE TABLE `deleted_patients` (
	`id` text PRIMARY KEY NOT NULL,
	`isSwept` integer NOT NULL,
	`record` text
);
--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`kind` text NOT NULL,
	`overwrittenValue` text
);
--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`sender` text NOT NULL,
	`sentAt` text NOT NULL,
	`isRead` integer DEFAULT true NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_messages`("id", "patientId", "sender", "sentAt", "isRead", "record") SELECT "id", "patientId", "sender", "sentAt", "isRead", "record" FROM `messages`;--> statement-breakpoint
DROP TABLE `messages`;--> statement-breakpoint
ALTER TABLE `__new_messages` RENAME TO `messages`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `messages_by_patient` ON `messages` (`patientId`,`sentAt`);--> statement-breakpoint
CREATE INDEX `messages_by_read_state` ON `messages` (`sender`,`isRead`,`patientId`);--> statement-breakpoint
ALTER TABLE `bd_tests` ADD `isStartedHere` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `baseFields` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `sentFields` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `deletionScope` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `isSupervised` integer DEFAULT true NOT NULL;--> statement-breakpoint
UPDATE `bd_tests` SET `isStartedHere` = true WHERE `closedAt` IS NULL;--> statement-breakpoint
INSERT INTO `deleted_patients` (`id`, `isSwept`) SELECT `recordId`, false FROM `tombstones` WHERE `recordType` = 'patient';--> statement-breakpoint
DROP TABLE `tombstones`;
