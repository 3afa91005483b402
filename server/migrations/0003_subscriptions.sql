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
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");