ALTER TABLE "users" ADD COLUMN "withheld_challenge_ids" json;--> statement-breakpoint
ALTER TABLE "coupons" ADD COLUMN "redeemed_location" json;--> statement-breakpoint
UPDATE coupons SET
	redeemed_location = CASE WHEN redeemed_at_ms IS NOT NULL THEN partner::jsonb - 'sample' END,
	partner = partner::jsonb || jsonb_build_object('offer', NULL, 'locations', jsonb_build_array(partner::jsonb - 'sample'));--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "locations" json;--> statement-breakpoint
UPDATE partners SET locations = json_build_array(json_build_object('name', name, 'address', address, 'lat', lat, 'lon', lon));--> statement-breakpoint
ALTER TABLE "partners" ALTER COLUMN "locations" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "offer" text;--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "name";--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "address";--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "lat";--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "lon";