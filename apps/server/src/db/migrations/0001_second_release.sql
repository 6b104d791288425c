CREATE TABLE "seats" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"track" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "check_ins" ADD COLUMN "took_step" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "circle_totals" ADD COLUMN "steps" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "seats_taken" ON "seats" USING btree ("track","ends_at");