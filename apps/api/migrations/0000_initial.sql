CREATE TABLE "device_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"used_token_hash" text,
	"successor_hashes" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone,
	"sync_counter" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pull_reports" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"cursor" text,
	"last_sync_at" timestamp with time zone,
	"time_zone" text DEFAULT 'UTC' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL,
	"period_ends_at" timestamp with time zone NOT NULL,
	"unlocked_since" timestamp with time zone NOT NULL,
	"last_paid_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"staff_name" text NOT NULL,
	"action" text NOT NULL,
	"subject" text,
	"link_id" uuid,
	"view_key" text,
	CONSTRAINT "audit_events_view_key_unique" UNIQUE("view_key")
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"npi" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clinics_npi_unique" UNIQUE("npi")
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text,
	"invitation_hash" text,
	"invitation_expires_at" timestamp with time zone,
	CONSTRAINT "staff_email_unique" UNIQUE("email"),
	CONSTRAINT "staff_invitation_hash_unique" UNIQUE("invitation_hash")
);
--> statement-breakpoint
CREATE TABLE "staff_reset_codes" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinic_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"patient_id" text NOT NULL,
	"review_marks" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "clinic_links_patient" UNIQUE("account_id","patient_id")
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"code" text NOT NULL,
	"patient_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"starting_plan" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	"used_at" timestamp with time zone,
	"account_id" uuid,
	"patient_id" text,
	CONSTRAINT "link_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "clinic_plans" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"patient_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"step_complete_on" date,
	"data" jsonb NOT NULL,
	CONSTRAINT "clinic_plans_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_patients" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"counter" bigint NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deleted_patients_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"patient_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"day" date NOT NULL,
	"device_time" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	"hold_key" text,
	"reaction_grade" text,
	"is_routine" boolean NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "log_entries_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "log_entry_versions" (
	"account_id" uuid NOT NULL,
	"entry_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"fingerprint" text NOT NULL,
	"kept_at" timestamp with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "log_entry_versions_pk" PRIMARY KEY("account_id","entry_id","revision","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "medications" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"patient_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "medications_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "patients_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"patient_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "reminders_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "standard_plans" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"patient_id" text NOT NULL,
	"revision" bigint NOT NULL,
	"counter" bigint NOT NULL,
	"server_time" timestamp with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "standard_plans_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
ALTER TABLE "device_sessions" ADD CONSTRAINT "device_sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pull_reports" ADD CONSTRAINT "pull_reports_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_reset_codes" ADD CONSTRAINT "staff_reset_codes_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_links" ADD CONSTRAINT "clinic_links_id_link_codes_id_fk" FOREIGN KEY ("id") REFERENCES "public"."link_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_links" ADD CONSTRAINT "clinic_links_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clinic_plans" ADD CONSTRAINT "clinic_plans_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_patients" ADD CONSTRAINT "deleted_patients_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entry_versions" ADD CONSTRAINT "log_entry_versions_entry_fk" FOREIGN KEY ("account_id","entry_id") REFERENCES "public"."log_entries"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standard_plans" ADD CONSTRAINT "standard_plans_patient_fk" FOREIGN KEY ("account_id","patient_id") REFERENCES "public"."patients"("account_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_sessions_account" ON "device_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "throttles_ends_at" ON "throttles" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "audit_events_clinic" ON "audit_events" USING btree ("clinic_id","id");--> statement-breakpoint
CREATE INDEX "staff_clinic" ON "staff" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "staff_sessions_staff" ON "staff_sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "templates_clinic" ON "templates" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "clinic_links_clinic" ON "clinic_links" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "link_codes_patient" ON "link_codes" USING btree ("account_id","patient_id");--> statement-breakpoint
CREATE INDEX "link_codes_clinic" ON "link_codes" USING btree ("clinic_id","created_at");--> statement-breakpoint
CREATE INDEX "clinic_plans_counter" ON "clinic_plans" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "deleted_patients_counter" ON "deleted_patients" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "log_entries_counter" ON "log_entries" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "log_entries_time" ON "log_entries" USING btree ("patient_id","account_id","device_time");--> statement-breakpoint
CREATE INDEX "log_entries_kind" ON "log_entries" USING btree ("patient_id","account_id","kind","device_time");--> statement-breakpoint
CREATE INDEX "log_entries_reactions" ON "log_entries" USING btree ("patient_id","account_id","counter","device_time","reaction_grade") WHERE reaction_grade is not null;--> statement-breakpoint
CREATE INDEX "log_entries_holds" ON "log_entries" USING btree ("patient_id","account_id") WHERE hold_key is not null;--> statement-breakpoint
CREATE INDEX "medications_counter" ON "medications" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "patients_counter" ON "patients" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "reminders_counter" ON "reminders" USING btree ("account_id","counter");--> statement-breakpoint
CREATE INDEX "standard_plans_counter" ON "standard_plans" USING btree ("account_id","counter");--> statement-breakpoint
CREATE VIEW "public"."sync_records" AS (
  select 'patient'::text as type, account_id, id, revision, counter, server_time, data from patients
  union all
  select 'standardPlan'::text, account_id, id, revision, counter, server_time, data from standard_plans
  union all
  select 'clinicPlan'::text, account_id, id, revision, counter, server_time, data from clinic_plans
  union all
  select 'medication'::text, account_id, id, revision, counter, server_time, data from medications
  union all
  select 'reminder'::text, account_id, id, revision, counter, server_time, data from reminders
  union all
  select 'entry'::text, account_id, id, revision, counter, server_time, data from log_entries
  union all
  select 'deletedPatient'::text, account_id, id, null::bigint, counter, deleted_at,
    jsonb_build_object('id', id) from deleted_patients
);