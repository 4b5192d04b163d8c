CREATE TABLE "deleted_coupons" (
	"key" text PRIMARY KEY NOT NULL,
	"expires_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "printed_certificates" (
	"tour_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"serial" text,
	CONSTRAINT "printed_certificates_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox" text;--> statement-breakpoint
ALTER TABLE "printed_certificates" ADD CONSTRAINT "printed_certificates_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_mailbox_index" ON "users" USING btree ("mailbox");