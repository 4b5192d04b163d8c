ALTER TABLE `discards` ADD `finished` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tours` ADD `abandoned_at_ms` integer;