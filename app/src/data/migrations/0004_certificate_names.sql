ALTER TABLE `certificates` ADD `corrections_left` integer DEFAULT 3 NOT NULL;--> statement-breakpoint
ALTER TABLE `certificates` ADD `corrected_name` text;--> statement-breakpoint
ALTER TABLE `certificates` ADD `correction_key` text;--> statement-breakpoint
ALTER TABLE `certificates` ADD `companions` text DEFAULT '[]' NOT NULL;