CREATE TABLE "user_days" (
	"user_id" uuid NOT NULL,
	"lake_id" text NOT NULL,
	"mode" text NOT NULL,
	"date" text NOT NULL,
	"distance_m" double precision NOT NULL,
	"reached_at_ms" double precision NOT NULL,
	CONSTRAINT "user_days_user_id_date_lake_id_mode_pk" PRIMARY KEY("user_id","date","lake_id","mode")
);
--> statement-breakpoint
DROP INDEX "session_days_user_id_index";--> statement-breakpoint
ALTER TABLE "user_days" ADD CONSTRAINT "user_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "session_days_user_id_date_index" ON "session_days" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "sessions_not_final" ON "sessions" USING btree ("user_id","tour_id") WHERE not final;--> statement-breakpoint
INSERT INTO user_days (user_id, lake_id, mode, date, distance_m, reached_at_ms)
	SELECT user_id, lake_id, mode, date, sum(distance_m), max(reached_at_ms) FROM session_days GROUP BY 1, 2, 3, 4;
