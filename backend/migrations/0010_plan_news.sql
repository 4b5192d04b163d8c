CREATE TABLE "cancelled_invites" (
	"planned_tour_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sender_id" uuid,
	"lake_id" text NOT NULL,
	"mode" text NOT NULL,
	"starts_at_ms" double precision NOT NULL,
	"reason" text NOT NULL,
	"expires_at_ms" double precision NOT NULL,
	CONSTRAINT "cancelled_invites_user_id_planned_tour_id_pk" PRIMARY KEY("user_id","planned_tour_id")
);
--> statement-breakpoint
ALTER TABLE "tour_invites" ADD COLUMN "seen_details" jsonb;--> statement-breakpoint
ALTER TABLE "cancelled_invites" ADD CONSTRAINT "cancelled_invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cancelled_invites" ADD CONSTRAINT "cancelled_invites_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cancelled_invites_sender_id_index" ON "cancelled_invites" USING btree ("sender_id");