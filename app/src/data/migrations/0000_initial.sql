CREATE TABLE `certificates` (
	`tour_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`session_id` text,
	`issued_at_ms` integer NOT NULL,
	`serial` text,
	`verify_url` text,
	`facts` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `certificates_by_user` ON `certificates` (`user_id`,`issued_at_ms`);--> statement-breakpoint
CREATE TABLE `coupons` (
	`user_id` text NOT NULL,
	`challenge_id` text NOT NULL,
	`session_id` text,
	`earned_at_ms` integer NOT NULL,
	`confirmed` text,
	`redeem_key` text,
	PRIMARY KEY(`user_id`, `challenge_id`)
);
--> statement-breakpoint
CREATE TABLE `medal_awards` (
	`user_id` text NOT NULL,
	`medal_id` text NOT NULL,
	`tour_id` text NOT NULL,
	`session_id` text,
	`awarded_at_ms` integer NOT NULL,
	PRIMARY KEY(`user_id`, `medal_id`)
);
--> statement-breakpoint
CREATE TABLE `lake_versions` (
	`lake_id` text NOT NULL,
	`route_version` integer NOT NULL,
	`lake` text NOT NULL,
	PRIMARY KEY(`lake_id`, `route_version`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checkpoints` (
	`session_key` integer NOT NULL,
	`time_ms` integer NOT NULL,
	`checkpoint` text NOT NULL,
	PRIMARY KEY(`session_key`, `time_ms`),
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `discards` (
	`session_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fixes` (
	`session_key` integer NOT NULL,
	`seq` integer NOT NULL,
	`time_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`mocked` integer NOT NULL,
	PRIMARY KEY(`session_key`, `seq`),
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `fixes_by_time` ON `fixes` (`session_key`,`time_ms`);--> statement-breakpoint
CREATE TABLE `measurements` (
	`session_key` integer PRIMARY KEY NOT NULL,
	`measurement` text NOT NULL,
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `paths` (
	`session_key` integer PRIMARY KEY NOT NULL,
	`lines` text NOT NULL,
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pauses` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_key` integer NOT NULL,
	`from_ms` integer NOT NULL,
	`to_ms` integer,
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pauses_by_session` ON `pauses` (`session_key`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`user_id` text NOT NULL,
	`tour_id` text NOT NULL,
	`state` text NOT NULL,
	`restored` integer DEFAULT false NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer,
	`cut_at_ms` integer,
	`route_version` integer,
	`point_count` integer DEFAULT 0 NOT NULL,
	`last_fix_ms` integer,
	`notice` text,
	`distance_m` real DEFAULT 0 NOT NULL,
	`moving_seconds` integer DEFAULT 0 NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`next_upload_seq` integer DEFAULT 0 NOT NULL,
	`refusal` text,
	FOREIGN KEY (`tour_id`) REFERENCES `tours`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`user_id`,`started_at_ms`);--> statement-breakpoint
CREATE INDEX `sessions_by_tour` ON `sessions` (`tour_id`);--> statement-breakpoint
CREATE INDEX `sessions_by_state` ON `sessions` (`state`);--> statement-breakpoint
CREATE INDEX `sessions_by_sync_state` ON `sessions` (`user_id`,`sync_state`);--> statement-breakpoint
CREATE TABLE `tours` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`lake_id` text NOT NULL,
	`mode` text NOT NULL,
	`status` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`completed_at_ms` integer,
	`abandon_pending` integer DEFAULT false NOT NULL,
	`covered_km` real DEFAULT 0 NOT NULL,
	`percent` integer DEFAULT 0 NOT NULL,
	`needed_km` real DEFAULT 0 NOT NULL,
	`distance_m` real DEFAULT 0 NOT NULL,
	`moving_seconds` integer DEFAULT 0 NOT NULL,
	`covered` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tours_by_user` ON `tours` (`user_id`,`status`,`lake_id`,`mode`);--> statement-breakpoint
CREATE TABLE `cached_answers` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	`value` text NOT NULL,
	PRIMARY KEY(`user_id`, `key`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text,
	`display_name` text,
	`certificate_name` text,
	`upload_pending` integer DEFAULT false NOT NULL,
	`sync_cursor` integer DEFAULT 0 NOT NULL,
	`deletion_asked_at_ms` integer
);
