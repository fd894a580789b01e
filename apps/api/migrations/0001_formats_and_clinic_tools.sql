CREATE TABLE "email_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL,
	"email" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinic_alert_mails" (
	"link_id" uuid NOT NULL,
	"reaction_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"next_try_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	CONSTRAINT "clinic_alert_mails_link_id_reaction_id_pk" PRIMARY KEY("link_id","reaction_id")
);
--> statement-breakpoint
CREATE TABLE "staff_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"staff_name" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"follow_up_on" date,
	"follow_up_done_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "patient_rows" (
	"link_id" uuid NOT NULL,
	"build_id" text NOT NULL,
	"clinic_id" uuid NOT NULL,
	"account_version" bigint NOT NULL,
	"time_zone" text NOT NULL,
	"last_seen_day_ends_at" timestamp with time zone NOT NULL,
	"valid_from" timestamp with time zone NOT NULL,
	"valid_until" timestamp with time zone NOT NULL,
	"urgency" integer NOT NULL,
	"sort_name" text NOT NULL,
	"search_text" text NOT NULL,
	"filters" text[] NOT NULL,
	"data" json NOT NULL,
	CONSTRAINT "patient_rows_link_id_build_id_pk" PRIMARY KEY("link_id","build_id")
);
--> statement-breakpoint
DROP VIEW "public"."sync_records";--> statement-breakpoint
DROP INDEX "log_entries_reactions";--> statement-breakpoint
DROP INDEX "log_entries_holds";--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "last_used_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "cursor" text;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "last_sync_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "device_sessions" ADD COLUMN "time_zone" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "email_confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "alert_email" text;--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "restored_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "templates" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "chart_number" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "parent_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "parent_phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "link_codes" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "unlinked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "clinic_plans" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "clinic_plans" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "log_entries" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "log_entries" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "log_entry_versions" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "log_entry_versions" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "medications" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "medications" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "reminders" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "standard_plans" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "standard_plans" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_alert_mails" ADD CONSTRAINT "clinic_alert_mails_link_id_clinic_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."clinic_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_notes" ADD CONSTRAINT "staff_notes_link_id_link_codes_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."link_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_rows" ADD CONSTRAINT "patient_rows_link_id_clinic_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."clinic_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clinic_alert_mails_unsent" ON "clinic_alert_mails" USING btree ("next_try_at") WHERE sent_at is null;--> statement-breakpoint
CREATE INDEX "staff_notes_link" ON "staff_notes" USING btree ("link_id","created_at");--> statement-breakpoint
CREATE INDEX "patient_rows_order" ON "patient_rows" USING btree ("clinic_id","build_id","urgency","sort_name","link_id");--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "locked_since" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "payments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "clinic_plans" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "log_entries" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "medications" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "reminders" ADD COLUMN "edits" jsonb;--> statement-breakpoint
ALTER TABLE "standard_plans" ADD COLUMN "edits" jsonb;--> statement-breakpoint
CREATE INDEX "log_entries_day" ON "log_entries" USING btree ("patient_id","account_id","day");--> statement-breakpoint
CREATE VIEW "public"."sync_records" AS (
  select 'patient'::text as type, account_id, id, revision, counter, server_time, format, data, edits from patients
  union all
  select 'standardPlan'::text, account_id, id, revision, counter, server_time, format, data, edits from standard_plans
  union all
  select 'clinicPlan'::text, account_id, id, revision, counter, server_time, format, data, edits from clinic_plans
  union all
  select 'medication'::text, account_id, id, revision, counter, server_time, format, data, edits from medications
  union all
  select 'reminder'::text, account_id, id, revision, counter, server_time, format, data, edits from reminders
  union all
  select 'entry'::text, account_id, id, revision, counter, server_time, format, data, edits from log_entries
  union all
  select 'deletedPatient'::text, account_id, id, null::bigint, counter, deleted_at, 0, null::jsonb, null::jsonb from deleted_patients
);--> statement-breakpoint
ALTER TABLE "log_entries" DROP COLUMN "hold_key";--> statement-breakpoint
ALTER TABLE "log_entries" DROP COLUMN "reaction_grade";--> statement-breakpoint
ALTER TABLE "log_entries" DROP COLUMN "is_routine";--> statement-breakpoint
ALTER TABLE "clinic_plans" DROP COLUMN "step_complete_on";--> statement-breakpoint
-- Pulls were recorded for each account. Any of its phones may have made the latest one.
UPDATE "device_sessions" AS "session"
SET "last_used_at" = greatest(
  "created_at",
  (SELECT "last_sync_at" FROM "pull_reports" WHERE "account_id" = "session"."account_id")
), "time_zone" = (SELECT "time_zone" FROM "pull_reports" WHERE "account_id" = "session"."account_id");--> statement-breakpoint
ALTER TABLE "device_sessions" ALTER COLUMN "last_used_at" SET NOT NULL;--> statement-breakpoint
-- The pull is credited to a phone only where the account has no other.
UPDATE "device_sessions" AS "session"
SET "cursor" = "report"."cursor", "last_sync_at" = "report"."last_sync_at"
FROM "pull_reports" AS "report"
WHERE "report"."account_id" = "session"."account_id"
  AND "report"."last_sync_at" >= "session"."created_at"
  AND (SELECT count(*) FROM "device_sessions" WHERE "account_id" = "session"."account_id") = 1;--> statement-breakpoint
DROP TABLE "pull_reports";--> statement-breakpoint
-- An unlink wrote a log entry whose id holds that of the link.
UPDATE "link_codes" AS "code"
SET "unlinked_at" = "entry"."device_time"
FROM "log_entries" AS "entry"
WHERE "entry"."account_id" = "code"."account_id" AND "entry"."id" = 'unlink-' || "code"."id";
--> statement-breakpoint
CREATE TABLE "audit_details" (
	"event_id" bigint PRIMARY KEY NOT NULL,
	"link_id" uuid,
	"text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_details" ADD CONSTRAINT "audit_details_event_id_audit_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."audit_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_details" ADD CONSTRAINT "audit_details_link_id_link_codes_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."link_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_details_link" ON "audit_details" USING btree ("link_id");
