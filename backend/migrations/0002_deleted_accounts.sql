CREATE TABLE "deleted_accounts" (
	"key" text PRIMARY KEY NOT NULL
);
