CREATE TYPE "public"."exercise" AS ENUM('squat', 'pushUp', 'plank', 'highKnees', 'jumpingJack', 'chairSquat', 'lunge', 'wallSit', 'wallPushUp', 'gluteBridge', 'chairDip');--> statement-breakpoint
CREATE TYPE "public"."milestone_kind" AS ENUM('streak', 'tier');--> statement-breakpoint
CREATE TYPE "public"."points_reason" AS ENUM('checkIn', 'goalDay', 'streakBonus');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_records" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"team_id" uuid,
	"effective_seconds" integer NOT NULL,
	"min_applied" smallint NOT NULL,
	CONSTRAINT "daily_records_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"member_index" smallint NOT NULL,
	"is_owner" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_member_index_unique" UNIQUE("team_id","member_index"),
	CONSTRAINT "memberships_member_index_range" CHECK ("memberships"."member_index" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"kind" "milestone_kind" NOT NULL,
	"value" text NOT NULL,
	"total_effective_seconds" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"poster_shared" boolean DEFAULT false NOT NULL,
	CONSTRAINT "milestones_user_id_local_date_kind_value_pk" PRIMARY KEY("user_id","local_date","kind","value")
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"reason" "points_reason" NOT NULL,
	"amount" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_entries_user_id_local_date_reason_pk" PRIMARY KEY("user_id","local_date","reason")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"exercise" "exercise" NOT NULL,
	"local_date" date NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"effective_seconds" integer NOT NULL,
	"total_seconds" integer NOT NULL,
	"reps" integer,
	"prompt_counts" jsonb NOT NULL,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"is_used" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"user_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "streaks_user_id_end_date_pk" PRIMARY KEY("user_id","end_date")
);
--> statement-breakpoint
CREATE TABLE "team_minimums" (
	"team_id" uuid NOT NULL,
	"revision" integer GENERATED ALWAYS AS IDENTITY (sequence name "team_minimums_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"min_minutes" smallint NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "team_minimums_team_id_revision_pk" PRIMARY KEY("team_id","revision")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teams_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"avatar_color" text NOT NULL,
	"reminder_time" text,
	"timezone" text NOT NULL,
	"total_points" integer DEFAULT 0 NOT NULL,
	"total_effective_seconds" integer DEFAULT 0 NOT NULL,
	"best_streak" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_records" ADD CONSTRAINT "daily_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_minimums" ADD CONSTRAINT "team_minimums_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "daily_records_team_id_local_date_index" ON "daily_records" USING btree ("team_id","local_date");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_owner_unique" ON "memberships" USING btree ("team_id") WHERE "memberships"."is_owner";--> statement-breakpoint
CREATE INDEX "sessions_user_id_local_date_id_index" ON "sessions" USING btree ("user_id","local_date","id");