CREATE TABLE "deleted_coupon_counts" (
	"month" text NOT NULL,
	"challenge_id" text NOT NULL,
	"location" text NOT NULL,
	"address" text NOT NULL,
	"issued" integer NOT NULL,
	"redeemed" integer NOT NULL,
	CONSTRAINT "deleted_coupon_counts_month_challenge_id_location_address_pk" PRIMARY KEY("month","challenge_id","location","address")
);
--> statement-breakpoint
CREATE TABLE "withdrawn_awards" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "withdrawn_awards_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "withdrawn_awards" ADD CONSTRAINT "withdrawn_awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;