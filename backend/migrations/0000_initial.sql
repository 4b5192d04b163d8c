CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "generated_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"name_key" text,
	"certificate_name" text,
	"created_at_ms" double precision NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"serial" text NOT NULL,
	"token" text NOT NULL,
	"issued_at_ms" double precision NOT NULL,
	"facts" json NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "certificates_tourId_unique" UNIQUE("tour_id"),
	CONSTRAINT "certificates_serial_unique" UNIQUE("serial"),
	CONSTRAINT "certificates_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"challenge_id" text NOT NULL,
	"partner" json NOT NULL,
	"code" text NOT NULL,
	"issued_at_ms" double precision NOT NULL,
	"expires_at_ms" double precision NOT NULL,
	"redeemed_at_ms" double precision,
	"idempotency_key" uuid,
	"revision" integer NOT NULL,
	CONSTRAINT "coupons_code_unique" UNIQUE("code"),
	CONSTRAINT "one_coupon_per_challenge" UNIQUE("user_id","challenge_id")
);
--> statement-breakpoint
CREATE TABLE "finisher_counts" (
	"lake_id" text NOT NULL,
	"year" integer NOT NULL,
	"finishers" integer NOT NULL,
	CONSTRAINT "finisher_counts_lake_id_year_pk" PRIMARY KEY("lake_id","year")
);
--> statement-breakpoint
CREATE TABLE "medals" (
	"user_id" uuid NOT NULL,
	"medal_id" text NOT NULL,
	"lake_id" text NOT NULL,
	"tour_id" uuid NOT NULL,
	"awarded_at_ms" double precision NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "medals_user_id_medal_id_pk" PRIMARY KEY("user_id","medal_id")
);
--> statement-breakpoint
CREATE TABLE "lake_versions" (
	"lake_id" text NOT NULL,
	"route_version" integer NOT NULL,
	"places_version" integer NOT NULL,
	"lake" json NOT NULL,
	CONSTRAINT "lake_versions_lake_id_route_version_pk" PRIMARY KEY("lake_id","route_version")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"challenge_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_days" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"lake_id" text NOT NULL,
	"mode" text NOT NULL,
	"date" text NOT NULL,
	"distance_m" double precision NOT NULL,
	"reached_at_ms" double precision NOT NULL,
	CONSTRAINT "session_days_session_id_date_pk" PRIMARY KEY("session_id","date")
);
--> statement-breakpoint
CREATE TABLE "standing_counts" (
	"board" text NOT NULL,
	"band" integer NOT NULL,
	"users" integer NOT NULL,
	CONSTRAINT "standing_counts_board_band_pk" PRIMARY KEY("board","band")
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"user_id" uuid NOT NULL,
	"board" text NOT NULL,
	"score" integer NOT NULL,
	"reached_at_ms" double precision NOT NULL,
	CONSTRAINT "standings_user_id_board_pk" PRIMARY KEY("user_id","board")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at_ms" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "planned_tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"lake_id" text NOT NULL,
	"mode" text NOT NULL,
	"starts_at_ms" double precision NOT NULL,
	"meet_lat" double precision NOT NULL,
	"meet_lon" double precision NOT NULL,
	"note" text NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tour_invites" (
	"planned_tour_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"seen_revision" integer NOT NULL,
	CONSTRAINT "tour_invites_planned_tour_id_user_id_pk" PRIMARY KEY("planned_tour_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "discarded_sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "discarded_sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "merged_tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tour_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"state" text NOT NULL,
	"final" boolean DEFAULT false NOT NULL,
	"started_at_ms" double precision NOT NULL,
	"ended_at_ms" double precision,
	"pauses" json NOT NULL,
	"point_count" integer DEFAULT 0 NOT NULL,
	"next_seq" integer DEFAULT 0 NOT NULL,
	"measurement" json NOT NULL,
	"timeline_from_ms" double precision,
	"timeline_to_ms" double precision,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"lake_id" text NOT NULL,
	"mode" text NOT NULL,
	"status" text NOT NULL,
	"started_at_ms" double precision NOT NULL,
	"completed_at_ms" double precision,
	"covered_km" double precision DEFAULT 0 NOT NULL,
	"moving_seconds" double precision DEFAULT 0 NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_chunks" (
	"session_id" uuid NOT NULL,
	"last_seq" integer NOT NULL,
	"point_count" integer NOT NULL,
	"latest_time_ms" double precision NOT NULL,
	"points" "bytea" NOT NULL,
	CONSTRAINT "track_chunks_session_id_last_seq_pk" PRIMARY KEY("session_id","last_seq")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medals" ADD CONSTRAINT "medals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medals" ADD CONSTRAINT "medals_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_days" ADD CONSTRAINT "session_days_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_days" ADD CONSTRAINT "session_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_tours" ADD CONSTRAINT "planned_tours_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tour_invites" ADD CONSTRAINT "tour_invites_planned_tour_id_planned_tours_id_fk" FOREIGN KEY ("planned_tour_id") REFERENCES "public"."planned_tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tour_invites" ADD CONSTRAINT "tour_invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discarded_sessions" ADD CONSTRAINT "discarded_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_tours" ADD CONSTRAINT "merged_tours_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_tour_id_tours_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."tours"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tours" ADD CONSTRAINT "tours_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_chunks" ADD CONSTRAINT "track_chunks_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_name_key_index" ON "users" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "certificates_user_id_index" ON "certificates" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "medals_tour_id_index" ON "medals" USING btree ("tour_id");--> statement-breakpoint
CREATE INDEX "session_days_user_id_index" ON "session_days" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "standings_rank" ON "standings" USING btree ("board","score" DESC NULLS FIRST,"reached_at_ms","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least(requester_id, addressee_id),greatest(requester_id, addressee_id));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "planned_tours_owner_id_starts_at_ms_index" ON "planned_tours" USING btree ("owner_id","starts_at_ms");--> statement-breakpoint
CREATE INDEX "tour_invites_user_id_index" ON "tour_invites" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "merged_tours_tour_id_index" ON "merged_tours" USING btree ("tour_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_tour_id_index" ON "sessions" USING btree ("tour_id");--> statement-breakpoint
CREATE INDEX "tours_user_id_index" ON "tours" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_tour" ON "tours" USING btree ("user_id","lake_id","mode") WHERE status = 'active';