CREATE TABLE "pull_cursors" (
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"cursor" bigint NOT NULL,
	CONSTRAINT "pull_cursors_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
ALTER TABLE "pull_cursors" ADD CONSTRAINT "pull_cursors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pull_cursors_cursor_index" ON "pull_cursors" USING btree ("cursor");