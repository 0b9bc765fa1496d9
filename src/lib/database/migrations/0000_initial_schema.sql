CREATE TABLE `bd_tests` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`closedAt` text,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bd_tests_by_patient` ON `bd_tests` (`patientId`);--> statement-breakpoint
CREATE INDEX `bd_tests_by_closed_at` ON `bd_tests` (`closedAt`);--> statement-breakpoint
CREATE TABLE `clinicians` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`sender` text NOT NULL,
	`sentAt` text NOT NULL,
	`isRead` integer DEFAULT false NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_patient` ON `messages` (`patientId`,`sentAt`);--> statement-breakpoint
CREATE INDEX `messages_by_read_state` ON `messages` (`sender`,`isRead`,`patientId`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`revision` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	`operation` text NOT NULL,
	`changedFields` text NOT NULL,
	`attemptCount` integer DEFAULT 0 NOT NULL,
	`nextAttemptAtMs` integer DEFAULT 0 NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_record` ON `outbox` (`recordType`,`recordId`);--> statement-breakpoint
CREATE INDEX `outbox_by_revision` ON `outbox` (`recordType`,`revision`);--> statement-breakpoint
CREATE TABLE `patients` (
	`id` text PRIMARY KEY NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL,
	`patientIdKey` text NOT NULL,
	`studyCode` text,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `patients_by_name` ON `patients` (`sortKey`,`id`,`searchText`);--> statement-breakpoint
CREATE INDEX `patients_by_id_key` ON `patients` (`patientIdKey`);--> statement-breakpoint
CREATE INDEX `patients_by_study_code` ON `patients` (`studyCode`,`sortKey`,`id`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_patient` ON `reminders` (`patientId`);--> statement-breakpoint
CREATE TABLE `report_chunks` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `report_chunks_by_report` ON `report_chunks` (`reportId`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`sendState` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_by_session` ON `reports` (`sessionId`);--> statement-breakpoint
CREATE INDEX `reports_by_send_state` ON `reports` (`sendState`);--> statement-breakpoint
CREATE TABLE `session_results` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`startedAt` text NOT NULL,
	`grade` text,
	`fev1PctPred` real,
	`fev1Z` real,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_patient` ON `sessions` (`patientId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sessions_by_status` ON `sessions` (`status`,`patientId`,`startedAt`);--> statement-breakpoint
CREATE TABLE `support_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `symptoms` (
	`id` text PRIMARY KEY NOT NULL,
	`patientId` text NOT NULL,
	`date` text NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `symptoms_by_patient` ON `symptoms` (`patientId`,`date`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`recordType` text NOT NULL,
	`recordId` text NOT NULL,
	PRIMARY KEY(`recordType`, `recordId`)
);
--> statement-breakpoint
CREATE TABLE `trials` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`index` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `trials_by_session` ON `trials` (`sessionId`,`index`);