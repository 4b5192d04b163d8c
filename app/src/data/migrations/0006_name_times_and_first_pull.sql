ALTER TABLE `profiles` ADD `display_name_at_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `certificate_name_at_ms` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `first_pull_pending` integer DEFAULT false NOT NULL;--> statement-breakpoint
-- An edit that waits to be sent has no time, and would lose to any other.
UPDATE `profiles` SET `display_name_at_ms` = strftime('%s', 'now') * 1000, `certificate_name_at_ms` = strftime('%s', 'now') * 1000 WHERE `upload_pending`;