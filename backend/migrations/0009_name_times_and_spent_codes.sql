ALTER TABLE "mailed_codes" ADD COLUMN "spent_by" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "display_name_at_ms" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "certificate_name_at_ms" double precision DEFAULT 0 NOT NULL;