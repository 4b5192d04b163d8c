ALTER TABLE "tours" ADD COLUMN "route_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- Takes [{ board, score, users }], where users is 1 or -1. Scores that agree in their first three digits share a band:
-- 100 m wide at 30 km, and 1 km at 200 km.
CREATE FUNCTION count_standings(changes json) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
	emptied tid[];
BEGIN
	WITH counted AS (
		INSERT INTO standing_counts (board, band, users)
		SELECT board, trunc(score, 3 - length(score::text)), sum(users)
		FROM json_to_recordset(changes) AS (board text, score integer, users integer)
		GROUP BY 1, 2 HAVING sum(users) <> 0
		-- Users share these rows. Taken in one order, their locks cannot deadlock.
		ORDER BY 1, 2
		ON CONFLICT (board, band) DO UPDATE SET users = standing_counts.users + excluded.users
		RETURNING ctid, users
	)
	SELECT array_agg(ctid) INTO emptied FROM counted WHERE users = 0;
	DELETE FROM standing_counts WHERE ctid = ANY (emptied);
END $$;--> statement-breakpoint
CREATE FUNCTION uncount_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM count_standings(json_agg(own)) FROM (SELECT board, score, -1 AS users FROM standings WHERE user_id = OLD.id) own;
	RETURN OLD;
END $$;--> statement-breakpoint
CREATE TRIGGER uncount_user BEFORE DELETE ON users FOR EACH ROW EXECUTE FUNCTION uncount_user();
