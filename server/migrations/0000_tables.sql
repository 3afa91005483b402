CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address" text NOT NULL,
	"premium" boolean DEFAULT false NOT NULL,
	"premium_until" timestamp with time zone,
	"ai_used_today" smallint DEFAULT 0 NOT NULL,
	"ai_day" date,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_address_unique" UNIQUE("address")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"active_until" timestamp with time zone,
	"replaced" boolean DEFAULT false NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "catalog_songs" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid()::text NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"title_reading" text,
	"artist_reading" text,
	"original_low" smallint,
	"original_high" smallint,
	"falsetto_high" smallint,
	"genre" text,
	"range_probe" boolean DEFAULT false NOT NULL,
	"source" text,
	"deleted" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "id_must_be_1_to_64_characters_without_spaces" CHECK (id ~ '^\S{1,64}$'),
	CONSTRAINT "title_must_not_be_blank" CHECK (title ~ '[^\s\u00a0\u3000]'),
	CONSTRAINT "artist_must_not_be_blank" CHECK (artist ~ '[^\s\u00a0\u3000]'),
	CONSTRAINT "text_must_be_at_most_200_characters" CHECK (greatest(length(title), length(artist), length(title_reading), length(artist_reading), length(genre), length(source)) <= 200),
	CONSTRAINT "notes_must_be_midi_24_to_108" CHECK (original_low >= 24 and greatest(original_high, falsetto_high) <= 108),
	CONSTRAINT "range_must_have_both_notes_or_neither" CHECK ((original_low is null) = (original_high is null)),
	CONSTRAINT "original_low_must_be_below_original_high" CHECK (original_low < original_high),
	CONSTRAINT "falsetto_high_must_be_above_original_high" CHECK (falsetto_high is null or (falsetto_high > original_high) is true),
	CONSTRAINT "range_probe_must_have_a_range" CHECK (not range_probe or original_low is not null)
);
--> statement-breakpoint
CREATE TABLE "popular_entries" (
	"period_start" date DEFAULT date_trunc('month', now())::date NOT NULL,
	"rank" smallint NOT NULL,
	"song_id" text NOT NULL,
	CONSTRAINT "rank_must_be_unique_in_a_month" PRIMARY KEY("period_start","rank"),
	CONSTRAINT "rank_must_be_1_to_30" CHECK (rank between 1 and 30),
	CONSTRAINT "period_start_must_be_the_first_of_a_month" CHECK (extract(day from period_start) = 1),
	CONSTRAINT "period_start_must_be_in_1900_to_2999" CHECK (period_start between '1900-01-01' and '2999-12-31')
);
--> statement-breakpoint
CREATE TABLE "seeded_rankings" (
	"period_start" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_reservations" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ai_reservations_user_id_id_pk" PRIMARY KEY("user_id","id")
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_reservations" ADD CONSTRAINT "ai_reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_rows" ADD CONSTRAINT "synced_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE UNIQUE INDEX "catalog_songs_updated_at_index" ON "catalog_songs" USING btree ("updated_at");--> statement-breakpoint
CREATE UNIQUE INDEX "synced_rows_cursor_index" ON "synced_rows" USING btree ("user_id","stored_at");--> statement-breakpoint
INSERT INTO "sync_epoch" DEFAULT VALUES;
