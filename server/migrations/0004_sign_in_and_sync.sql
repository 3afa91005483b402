CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "synced_rows" (
	"user_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"stored_at" timestamp with time zone NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "synced_rows_user_id_table_name_id_pk" PRIMARY KEY("user_id","table_name","id")
);
--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "synced_rows_cursor_index" ON "synced_rows" USING btree ("user_id","stored_at");--> statement-breakpoint
INSERT INTO "sync_epoch" DEFAULT VALUES;
