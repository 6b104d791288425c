DROP INDEX "posts_author";--> statement-breakpoint
CREATE INDEX "contact_requests_waiting" ON "contact_requests" USING btree ("created_at") WHERE "contact_requests"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "messages_newest" ON "messages" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "reports_order" ON "reports" USING btree (("seq" + case when "needs_support" then 0 else 100000000000000 end)) WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "posts_author" ON "posts" USING btree ("author_id","seq","track","visibility");