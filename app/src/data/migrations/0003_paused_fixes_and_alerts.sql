CREATE TABLE `paused_fixes` (
	`session_key` integer NOT NULL,
	`time_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`mocked` integer NOT NULL,
	PRIMARY KEY(`session_key`, `time_ms`),
	FOREIGN KEY (`session_key`) REFERENCES `sessions`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `sessions` ADD `resumed_at_ms` integer;--> statement-breakpoint
ALTER TABLE `sessions` ADD `watched_from_ms` integer;--> statement-breakpoint
ALTER TABLE `sessions` ADD `alerted` text;