CREATE TABLE "earned_times" (
	"user_id" uuid NOT NULL,
	"tour_id" uuid NOT NULL,
	"from_ms" double precision NOT NULL,
	"to_ms" double precision NOT NULL,
	"spans" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploaded_points" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" integer NOT NULL,
	"points" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "pull_cursors_cursor_index";--> statement-breakpoint
DROP INDEX "sessions_tour_id_index";--> statement-breakpoint
ALTER TABLE "pull_cursors" DROP CONSTRAINT "pull_cursors_user_id_revision_pk";--> statement-breakpoint
ALTER TABLE "pull_cursors" ADD CONSTRAINT "pull_cursors_user_id_cursor_pk" PRIMARY KEY("user_id","cursor");--> statement-breakpoint
ALTER TABLE "pull_cursors" ADD COLUMN "position" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "pull_cursors_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "pull_cursors" ADD COLUMN "superseded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "days" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "measured" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "resume_point" json;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "not_counted" json;--> statement-breakpoint
ALTER TABLE "tours" ADD COLUMN "final_coverage" json;--> statement-breakpoint
ALTER TABLE "earned_times" ADD CONSTRAINT "earned_times_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploaded_points" ADD CONSTRAINT "uploaded_points_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "earned_times_user_id_to_ms_from_ms_index" ON "earned_times" USING btree ("user_id","to_ms","from_ms");--> statement-breakpoint
CREATE INDEX "sessions_by_tour" ON "sessions" USING btree ("tour_id","final");--> statement-breakpoint
CREATE INDEX "sessions_by_time" ON "sessions" USING btree ("user_id","timeline_to_ms","timeline_from_ms");--> statement-breakpoint
-- Sessions that are finished already keep their time from other tours too.
INSERT INTO earned_times (user_id, tour_id, from_ms, to_ms, spans)
SELECT user_id, tour_id, covered.* FROM sessions, LATERAL (
	SELECT min("fromMs"), max("toMs"), json_agg(span) AS spans FROM (
		SELECT least("fromMs", "toMs") AS "fromMs", greatest("fromMs", "toMs") AS "toMs"
		FROM json_to_recordset(measurement->'coverage') AS ("fromMs" float8, "toMs" float8)
	) span
) covered
WHERE state = 'finished' AND covered.spans IS NOT NULL;
