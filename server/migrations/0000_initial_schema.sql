CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"locale" text NOT NULL,
	"theme" text NOT NULL,
	"dark_mode" text NOT NULL,
	"currency" text,
	"avatar_url" text,
	"has_completed_setup" boolean NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "house_members" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"house_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "houses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"join_code" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "houses_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "join_counters" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"hour_ends_at" timestamp with time zone NOT NULL,
	"attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_states" (
	"email" text PRIMARY KEY NOT NULL,
	"locale" text NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp with time zone NOT NULL,
	"code_attempt_count" integer NOT NULL,
	"hour_ends_at" timestamp with time zone NOT NULL,
	"hourly_send_count" integer NOT NULL,
	"day_ends_at" timestamp with time zone NOT NULL,
	"daily_send_count" integer NOT NULL,
	"daily_failure_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "media_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"scope_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"fields" json NOT NULL,
	"max_timestamp" text NOT NULL,
	"older_timestamps" json NOT NULL,
	CONSTRAINT "records_scope_id_entity_type_id_pk" PRIMARY KEY("scope_id","entity_type","id")
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_id_scopes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "house_members" ADD CONSTRAINT "house_members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "house_members" ADD CONSTRAINT "house_members_house_id_houses_id_fk" FOREIGN KEY ("house_id") REFERENCES "public"."houses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "houses" ADD CONSTRAINT "houses_id_scopes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "houses" ADD CONSTRAINT "houses_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_counters" ADD CONSTRAINT "join_counters_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_scope_id_scopes_id_fk" FOREIGN KEY ("scope_id") REFERENCES "public"."scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_account_id_index" ON "auth_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "house_members_house_id_index" ON "house_members" USING btree ("house_id");--> statement-breakpoint
CREATE INDEX "houses_owner_id_index" ON "houses" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_scope_id_revision_index" ON "records" USING btree ("scope_id","revision");