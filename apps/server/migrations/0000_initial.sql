CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"apple_grants" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "draw_revisions" (
	"revision" integer PRIMARY KEY NOT NULL,
	"cursor" text NOT NULL,
	CONSTRAINT "draw_revisions_cursor_unique" UNIQUE("cursor")
);
--> statement-breakpoint
CREATE TABLE "draws" (
	"game_code" text NOT NULL,
	"date" date NOT NULL,
	"draw" jsonb NOT NULL,
	"digest" text NOT NULL,
	"revision" integer NOT NULL,
	"imported_at" text,
	CONSTRAINT "draws_game_code_date_pk" PRIMARY KEY("game_code","date")
);
--> statement-breakpoint
CREATE TABLE "jackpot_notices" (
	"game_code" text NOT NULL,
	"date" date NOT NULL,
	"notice" jsonb NOT NULL,
	"imported_at" text,
	CONSTRAINT "jackpot_notices_game_code_date_pk" PRIMARY KEY("game_code","date")
);
--> statement-breakpoint
CREATE TABLE "loaded_result_files" (
	"game_code" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_sources" (
	"operator" text PRIMARY KEY NOT NULL,
	"state" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"renews" boolean NOT NULL,
	"sandbox" boolean NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid,
	"nonce" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sync_heads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"size" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"version" bigint NOT NULL,
	"stamp" bigint NOT NULL,
	"device" text NOT NULL,
	"schema_version" integer NOT NULL,
	"body" text,
	"write_ids" jsonb NOT NULL,
	CONSTRAINT "sync_records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_heads" ADD CONSTRAINT "sync_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "draws_revision_index" ON "draws" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_user_id_version_index" ON "sync_records" USING btree ("user_id","version");