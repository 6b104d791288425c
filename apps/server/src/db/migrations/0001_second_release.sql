CREATE TABLE "deleted_ids" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_receipts" (
	"hash" text PRIMARY KEY NOT NULL,
	"had_account" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspended_mailboxes" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"track" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_open";--> statement-breakpoint
DROP INDEX "reports_queue";--> statement-breakpoint
ALTER TABLE "moderation_actions" ALTER COLUMN "subject_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "author_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "mailbox" text GENERATED ALWAYS AS (case
      when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
      then replace(regexp_replace(email, '[+@].*', ''), '.', '') || '@gmail.com'
      else regexp_replace(email, '[+][^@]*', '') end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "mailed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "next_mail_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "exam_date_is_guess" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "application" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "wants_mail" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "contact_requests" ADD COLUMN "declined_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD COLUMN "before" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "action_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "kept" jsonb;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "took_step" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "circle_totals" ADD COLUMN "steps" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deletion_receipts_expiry" ON "deletion_receipts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "suspended_mailboxes_expiry" ON "suspended_mailboxes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "seats_taken" ON "seats" USING btree ("track","ends_at");--> statement-breakpoint
CREATE INDEX "accounts_mailbox" ON "accounts" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "users_moderators" ON "users" USING btree ("id") WHERE "users"."role" = 'moderator';--> statement-breakpoint
CREATE INDEX "activities_likes" ON "activities" USING btree ("post_id","seq") WHERE "activities"."kind" = 'like';--> statement-breakpoint
CREATE INDEX "reports_newest" ON "reports" USING btree ("created_at") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_action" ON "reports" USING btree ("action_id") WHERE "reports"."action_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_expiry" ON "reports" USING btree ("expires_at") WHERE "reports"."expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open" ON "reports" USING btree ("target_id","reporter_id",("reason" = 'worried')) WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("target_id",("seq" + case when "needs_support" then 0 else 100000000000000 end)) WHERE "reports"."state" = 'open';