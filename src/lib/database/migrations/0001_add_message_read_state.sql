DROP INDEX `messages_by_sender`;--> statement-breakpoint
ALTER TABLE `messages` ADD `isRead` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `messages_by_read_state` ON `messages` (`sender`,`isRead`,`patientId`);