CREATE TABLE "mailed_codes" (
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"display_name" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mailed_codes_purpose_email_pk" PRIMARY KEY("purpose","email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"client_id" uuid NOT NULL,
	"unit" text NOT NULL,
	"rates" jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "assignments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "audit_export_jobs" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"record_count" integer NOT NULL,
	"file" jsonb,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "audit_export_jobs_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"invoice_reg_no" text,
	"address" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"bank_info" text DEFAULT '' NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"trial_ends_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"removed_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "memberships_business_id_user_id_pk" PRIMARY KEY("business_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"content" jsonb NOT NULL,
	"request_id" uuid,
	"tool_call" jsonb,
	"file_source" jsonb,
	CONSTRAINT "chat_messages_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "chat_messages_businessId_requestId_unique" UNIQUE("business_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "pending_actions" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"message_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"status" text DEFAULT 'proposed' NOT NULL,
	"is_complete" boolean NOT NULL,
	"failure_code" text,
	"record_id" uuid,
	CONSTRAINT "pending_actions_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "pending_actions_businessId_messageId_unique" UNIQUE("business_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"honorific" text DEFAULT 'onchu' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"email" text,
	"billing_method" text DEFAULT 'invoice' NOT NULL,
	"closing_day" smallint DEFAULT 31 NOT NULL,
	"payment_months" smallint DEFAULT 1 NOT NULL,
	"payment_day" smallint DEFAULT 31 NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "clients_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"public_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"template" text,
	"terms" jsonb NOT NULL,
	"counterparty_email" text NOT NULL,
	"counterparty_name" text NOT NULL,
	"counterparty_address" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"sent_at" timestamp with time zone,
	"key_terms" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"text_hash" text,
	"sender_business_name" text DEFAULT '' NOT NULL,
	"sender" jsonb,
	"sender_signature_image" text,
	"link_token_hash" text,
	"link_expires_at" timestamp with time zone,
	"signed_at" timestamp with time zone,
	"signer" jsonb,
	"signature_image" text,
	"pdf_path" text,
	"copies_mailed_at" timestamp with time zone,
	"declined_at" timestamp with time zone,
	"decline_reason" text DEFAULT '' NOT NULL,
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "contracts_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "contracts_publicId_unique" UNIQUE("public_id"),
	CONSTRAINT "contracts_linkTokenHash_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"plate" text NOT NULL,
	"date" date NOT NULL,
	"entered_at" timestamp with time zone NOT NULL,
	"is_late_entry" boolean DEFAULT false NOT NULL,
	"corrected_at" timestamp with time zone,
	"inspected_at" timestamp with time zone,
	"items" jsonb NOT NULL,
	"repair_note" text DEFAULT '' NOT NULL,
	"passed" boolean NOT NULL,
	CONSTRAINT "inspections_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "roll_calls" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"plate" text NOT NULL,
	"date" date NOT NULL,
	"entered_at" timestamp with time zone NOT NULL,
	"is_late_entry" boolean DEFAULT false NOT NULL,
	"corrected_at" timestamp with time zone,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"method" text NOT NULL,
	"method_detail" text DEFAULT '' NOT NULL,
	"alcohol_mg_l" numeric(4, 3) NOT NULL,
	"detector_used" boolean NOT NULL,
	"alcohol_signs" boolean DEFAULT false NOT NULL,
	"health" text DEFAULT '' NOT NULL,
	"illness" boolean DEFAULT false NOT NULL,
	"fatigue" boolean DEFAULT false NOT NULL,
	"sleep_shortage" boolean DEFAULT false NOT NULL,
	"inspection_status" text,
	"instructions" text DEFAULT '' NOT NULL,
	"vehicle_road_status" text DEFAULT '' NOT NULL,
	"handover_notice" text DEFAULT '' NOT NULL,
	"other_notes" text DEFAULT '' NOT NULL,
	"conductor_user_id" uuid,
	"conductor_name" text NOT NULL,
	"flagged" boolean NOT NULL,
	"passed" boolean NOT NULL,
	CONSTRAINT "roll_calls_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_operations" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "sync_operations_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"plate" text NOT NULL,
	"date" date NOT NULL,
	"entered_at" timestamp with time zone NOT NULL,
	"is_late_entry" boolean DEFAULT false NOT NULL,
	"corrected_at" timestamp with time zone,
	"start_at" timestamp with time zone NOT NULL,
	"start_km" integer NOT NULL,
	"start_place" text DEFAULT '' NOT NULL,
	"end_at" timestamp with time zone,
	"end_km" integer,
	"end_place" text DEFAULT '' NOT NULL,
	"stops" text[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"rests" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"handovers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"site_work" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"incident_summary" text DEFAULT '' NOT NULL,
	"incident_cause" text DEFAULT '' NOT NULL,
	CONSTRAINT "trips_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"date" date NOT NULL,
	"vendor" text NOT NULL,
	"amount" integer NOT NULL,
	"category" text NOT NULL,
	"tax" integer NOT NULL,
	"tax_rate" smallint NOT NULL,
	"reduced_amount" integer,
	"untaxed_amount" integer,
	"supplier_registered" boolean DEFAULT true NOT NULL,
	"supplier_reg_no" text,
	"vehicle_id" uuid,
	"is_asset" boolean DEFAULT false NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"source" text DEFAULT 'manual' NOT NULL,
	"receipt_id" uuid,
	"receipt_path" text,
	CONSTRAINT "expenses_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "record_history" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"label" text NOT NULL,
	"action" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb,
	"reason" text NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	CONSTRAINT "record_history_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "incomes" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"payer" text NOT NULL,
	"client_id" uuid,
	"gross" integer NOT NULL,
	"tax_rate" smallint NOT NULL,
	"deductions" jsonb NOT NULL,
	"tolls" integer DEFAULT 0 NOT NULL,
	"work_from" date,
	"work_date" date NOT NULL,
	"paid_date" date,
	"note" text DEFAULT '' NOT NULL,
	"is_draft" boolean DEFAULT false NOT NULL,
	"payer_registered" boolean DEFAULT true NOT NULL,
	"source_business_id" uuid,
	"source_statement_id" uuid,
	CONSTRAINT "incomes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "inquiries" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"messages" jsonb NOT NULL,
	"last_message" jsonb NOT NULL,
	"last_message_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inquiries_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"mailed_at" timestamp with time zone,
	"accepted_at" timestamp with time zone,
	CONSTRAINT "invitations_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invitations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"business_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"next_number" integer NOT NULL,
	CONSTRAINT "invoice_counters_business_id_year_pk" PRIMARY KEY("business_id","year")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"client_id" uuid,
	"client_name" text DEFAULT '' NOT NULL,
	"number" text,
	"honorific" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"tax_included" boolean DEFAULT false NOT NULL,
	"subtotal" integer NOT NULL,
	"total" integer NOT NULL,
	"paid_amount" integer DEFAULT 0 NOT NULL,
	"tax_by_rate" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"pdf_path" text,
	"mail_id" uuid,
	"mailed_at" timestamp with time zone,
	CONSTRAINT "invoices_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invoices_businessId_number_unique" UNIQUE("business_id","number")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"invoice_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" integer NOT NULL,
	"fee" integer DEFAULT 0 NOT NULL,
	"reversed_at" timestamp with time zone,
	"receipt_path" text,
	"receipt_honorific" text,
	CONSTRAINT "payments_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"applicant_business_id" uuid NOT NULL,
	"applicant_name" text NOT NULL,
	"message" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"withdrawn_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "applications_jobId_applicantBusinessId_unique" UNIQUE("job_id","applicant_business_id")
);
--> statement-breakpoint
CREATE TABLE "business_blocks" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"blocked_business_id" uuid NOT NULL,
	"blocked_name" text NOT NULL,
	CONSTRAINT "business_blocks_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "business_blocks_businessId_blockedBusinessId_unique" UNIQUE("business_id","blocked_business_id")
);
--> statement-breakpoint
CREATE TABLE "job_reports" (
	"business_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "job_reports_business_id_job_id_pk" PRIMARY KEY("business_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"poster_business_id" uuid NOT NULL,
	"area" text NOT NULL,
	"prefecture" text,
	"date" date NOT NULL,
	"pay" integer NOT NULL,
	"pay_unit" text NOT NULL,
	"vehicle_type" text NOT NULL,
	"description" text NOT NULL,
	"poster_name" text NOT NULL,
	"poster_address" text NOT NULL,
	"poster_contact" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"taken_down_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"business_id" uuid NOT NULL,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"document_date" date NOT NULL,
	"work_date" date NOT NULL,
	"debit" text NOT NULL,
	"credit" text NOT NULL,
	"measure" text,
	"amount" integer NOT NULL,
	"tax_rate" smallint NOT NULL,
	"supplier_registered" boolean,
	"counterparty" text NOT NULL,
	"memo" text NOT NULL,
	"client_id" uuid,
	"vehicle_id" uuid,
	"driver_user_id" uuid,
	CONSTRAINT "ledger_entries_pk" PRIMARY KEY("business_id","source_type","source_id","position")
);
--> statement-breakpoint
CREATE TABLE "ledger_months" (
	"business_id" uuid NOT NULL,
	"month" text NOT NULL,
	"measure" text NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "ledger_months_business_id_month_measure_pk" PRIMARY KEY("business_id","month","measure")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"target_route" text NOT NULL,
	"target_id" text,
	"deduplication_key" text,
	"read_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "notifications_deduplication" UNIQUE("business_id","deduplication_key","user_id")
);
--> statement-breakpoint
CREATE TABLE "reminder_sweeps" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payees" (
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"invoice_reg_no" text,
	"bank_account" jsonb,
	"closing_day" smallint DEFAULT 31 NOT NULL,
	"payment_months" smallint DEFAULT 1 NOT NULL,
	"payment_day" smallint DEFAULT 31 NOT NULL,
	"deductions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "payees_business_id_user_id_pk" PRIMARY KEY("business_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "remitters" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"remitter_code" text NOT NULL,
	"bank_account" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"path" text NOT NULL,
	"is_recognized" boolean NOT NULL,
	"printed_vendor" text,
	"phone_number" text,
	"expires_at" timestamp with time zone,
	CONSTRAINT "receipts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "accidents" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_name" text NOT NULL,
	"plate" text NOT NULL,
	"date" date NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"place" text NOT NULL,
	"other_parties" text NOT NULL,
	"summary" text NOT NULL,
	"cause" text NOT NULL,
	"prevention" text NOT NULL,
	"death_count" smallint NOT NULL,
	"serious_injury_count" smallint NOT NULL,
	"minor_injury_count" smallint NOT NULL,
	"triggers" jsonb NOT NULL,
	"flash_reported_at" timestamp with time zone,
	"reported_on" date,
	CONSTRAINT "accidents_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "driver_registers" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"birth_date" date,
	"first_duty_on" date,
	"guidance" jsonb NOT NULL,
	"aptitude_tests" jsonb NOT NULL,
	"left_on" date,
	"left_reason" text NOT NULL,
	CONSTRAINT "driver_registers_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "driver_registers_businessId_number_unique" UNIQUE("business_id","number")
);
--> statement-breakpoint
CREATE TABLE "safety_managers" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"birth_date" date,
	"office_name" text DEFAULT '' NOT NULL,
	"course_completed_on" date,
	"appointed_on" date NOT NULL,
	"filed_on" date,
	"refreshers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_operations_manager" boolean DEFAULT false NOT NULL,
	"dismissed_on" date,
	CONSTRAINT "safety_managers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"series_id" uuid,
	"declined_at" timestamp with time zone,
	"decline_reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "shifts_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "payment_statements" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"driver_name" text NOT NULL,
	"driver_reg_no" text,
	"number" text,
	"status" text DEFAULT 'draft' NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"lines" jsonb NOT NULL,
	"deductions" jsonb NOT NULL,
	"total" integer NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"pdf_path" text,
	"sent_at" timestamp with time zone,
	"confirmed_at" timestamp with time zone,
	"questioned_at" timestamp with time zone,
	"inquiry_id" uuid,
	"transfer_date" date,
	"paid_date" date,
	"voided_at" timestamp with time zone,
	"replaced_number" text,
	"replacement_id" uuid,
	CONSTRAINT "payment_statements_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "payment_statements_businessId_number_unique" UNIQUE("business_id","number")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"store_id" text NOT NULL,
	"business_id" uuid NOT NULL,
	"token" text NOT NULL,
	"plan" text NOT NULL,
	"renewal_plan" text,
	"expires_at" timestamp with time zone NOT NULL,
	"is_trial" boolean NOT NULL,
	"is_in_grace_period" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_store_id_pk" PRIMARY KEY("store","store_id")
);
--> statement-breakpoint
CREATE TABLE "fixed_assets" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"expense_id" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"cost" integer NOT NULL,
	"acquired_on" date NOT NULL,
	"statutory_years" smallint NOT NULL,
	"elapsed_months" smallint,
	"converted_on" date,
	"method" text NOT NULL,
	"business_percent" smallint,
	"supplier_registered" boolean NOT NULL,
	"disposed_on" date,
	"sale_price" integer,
	CONSTRAINT "fixed_assets_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "monthly_totals" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"month" text NOT NULL,
	"sales" integer NOT NULL,
	"payer" text NOT NULL,
	"payment_months" smallint NOT NULL,
	"expenses" jsonb NOT NULL,
	"has_invoices" boolean NOT NULL,
	"is_outsourcing_registered" boolean NOT NULL,
	CONSTRAINT "monthly_totals_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "tax_returns" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"year" smallint NOT NULL,
	"answers" jsonb NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"files" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"filer" jsonb,
	"ledger_hash" text,
	"answers_hash" text,
	CONSTRAINT "tax_returns_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "tax_returns_businessId_year_unique" UNIQUE("business_id","year")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"plate" text NOT NULL,
	"model" text DEFAULT '' NOT NULL,
	"odometer_km" integer DEFAULT 0 NOT NULL,
	"shaken_expires_on" date,
	"insurance_expires_on" date,
	"archived_at" timestamp with time zone,
	CONSTRAINT "vehicles_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_records" (
	"business_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	"driver_user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"deliveries" integer DEFAULT 0 NOT NULL,
	"hours" numeric(4, 2) DEFAULT 0 NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"assignment_id" uuid,
	"runs" smallint DEFAULT 1 NOT NULL,
	"tolls" integer DEFAULT 0 NOT NULL,
	"invoice_id" uuid,
	"income_id" uuid,
	"statement_id" uuid,
	"bill_amount" integer,
	"pay_amount" integer,
	"is_locked" boolean GENERATED ALWAYS AS (num_nonnulls(invoice_id, income_id, statement_id) > 0) STORED NOT NULL,
	CONSTRAINT "work_records_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments.client_id" FOREIGN KEY ("business_id","client_id") REFERENCES "public"."clients"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_export_jobs" ADD CONSTRAINT "audit_export_jobs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_export_jobs" ADD CONSTRAINT "audit_export_jobs.user_id" FOREIGN KEY ("business_id","user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages.user_id" FOREIGN KEY ("business_id","user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_actions" ADD CONSTRAINT "pending_actions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_actions" ADD CONSTRAINT "pending_actions.message_id" FOREIGN KEY ("business_id","message_id") REFERENCES "public"."chat_messages"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections.vehicle_id" FOREIGN KEY ("business_id","vehicle_id") REFERENCES "public"."vehicles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls.vehicle_id" FOREIGN KEY ("business_id","vehicle_id") REFERENCES "public"."vehicles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roll_calls" ADD CONSTRAINT "roll_calls.conductor_user_id" FOREIGN KEY ("business_id","conductor_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_operations" ADD CONSTRAINT "sync_operations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips.vehicle_id" FOREIGN KEY ("business_id","vehicle_id") REFERENCES "public"."vehicles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses.vehicle_id" FOREIGN KEY ("business_id","vehicle_id") REFERENCES "public"."vehicles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses.receipt_id" FOREIGN KEY ("business_id","receipt_id") REFERENCES "public"."receipts"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_history" ADD CONSTRAINT "record_history_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_history" ADD CONSTRAINT "record_history.user_id" FOREIGN KEY ("business_id","user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incomes" ADD CONSTRAINT "incomes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incomes" ADD CONSTRAINT "incomes.client_id" FOREIGN KEY ("business_id","client_id") REFERENCES "public"."clients"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices.client_id" FOREIGN KEY ("business_id","client_id") REFERENCES "public"."clients"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments.invoice_id" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_applicant_business_id_businesses_id_fk" FOREIGN KEY ("applicant_business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_blocks" ADD CONSTRAINT "business_blocks_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_blocks" ADD CONSTRAINT "business_blocks_blocked_business_id_businesses_id_fk" FOREIGN KEY ("blocked_business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_reports" ADD CONSTRAINT "job_reports_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_reports" ADD CONSTRAINT "job_reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_poster_business_id_businesses_id_fk" FOREIGN KEY ("poster_business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries.client_id" FOREIGN KEY ("business_id","client_id") REFERENCES "public"."clients"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries.vehicle_id" FOREIGN KEY ("business_id","vehicle_id") REFERENCES "public"."vehicles"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_months" ADD CONSTRAINT "ledger_months_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees.user_id" FOREIGN KEY ("business_id","user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remitters" ADD CONSTRAINT "remitters_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accidents" ADD CONSTRAINT "accidents_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_registers" ADD CONSTRAINT "driver_registers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_managers" ADD CONSTRAINT "safety_managers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_statements" ADD CONSTRAINT "payment_statements_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_statements" ADD CONSTRAINT "payment_statements.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixed_assets" ADD CONSTRAINT "fixed_assets_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixed_assets" ADD CONSTRAINT "fixed_assets.expense_id" FOREIGN KEY ("business_id","expense_id") REFERENCES "public"."expenses"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_totals" ADD CONSTRAINT "monthly_totals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_returns" ADD CONSTRAINT "tax_returns_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records.driver_user_id" FOREIGN KEY ("business_id","driver_user_id") REFERENCES "public"."memberships"("business_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records.assignment_id" FOREIGN KEY ("business_id","assignment_id") REFERENCES "public"."assignments"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records.invoice_id" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records.income_id" FOREIGN KEY ("business_id","income_id") REFERENCES "public"."incomes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_records" ADD CONSTRAINT "work_records.statement_id" FOREIGN KEY ("business_id","statement_id") REFERENCES "public"."payment_statements"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_business_id_user_id_created_at_id_index" ON "chat_messages" USING btree ("business_id","user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "clients_business_id_name_id_index" ON "clients" USING btree ("business_id","name","id");--> statement-breakpoint
CREATE INDEX "contracts_business_id_created_at_id_index" ON "contracts" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "contracts_counterparty_email_sent_at_public_id_index" ON "contracts" USING btree ("counterparty_email","sent_at","public_id");--> statement-breakpoint
CREATE INDEX "inspections_business_id_date_index" ON "inspections" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "inspections_business_id_driver_user_id_date_index" ON "inspections" USING btree ("business_id","driver_user_id","date");--> statement-breakpoint
CREATE INDEX "inspections_business_id_vehicle_id_date_index" ON "inspections" USING btree ("business_id","vehicle_id","date");--> statement-breakpoint
CREATE INDEX "roll_calls_business_id_date_index" ON "roll_calls" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "roll_calls_business_id_driver_user_id_date_index" ON "roll_calls" USING btree ("business_id","driver_user_id","date");--> statement-breakpoint
CREATE INDEX "roll_calls_business_id_vehicle_id_date_index" ON "roll_calls" USING btree ("business_id","vehicle_id","date");--> statement-breakpoint
CREATE INDEX "trips_business_id_date_index" ON "trips" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "trips_business_id_driver_user_id_date_index" ON "trips" USING btree ("business_id","driver_user_id","date");--> statement-breakpoint
CREATE INDEX "trips_business_id_vehicle_id_date_index" ON "trips" USING btree ("business_id","vehicle_id","date");--> statement-breakpoint
CREATE INDEX "expenses_business_id_date_created_at_id_index" ON "expenses" USING btree ("business_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "record_history_business_id_created_at_id_index" ON "record_history" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "record_history_business_id_record_type_record_id_index" ON "record_history" USING btree ("business_id","record_type","record_id");--> statement-breakpoint
CREATE INDEX "incomes_business_id_work_date_created_at_id_index" ON "incomes" USING btree ("business_id","work_date","created_at","id");--> statement-breakpoint
CREATE INDEX "incomes_source_business_id_source_statement_id_index" ON "incomes" USING btree ("source_business_id","source_statement_id");--> statement-breakpoint
CREATE INDEX "inquiries_business_id_last_message_at_id_index" ON "inquiries" USING btree ("business_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invoices_business_id_issue_date_created_at_id_index" ON "invoices" USING btree ("business_id","issue_date","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_business_id_status_index" ON "invoices" USING btree ("business_id","status");--> statement-breakpoint
CREATE INDEX "invoices_status_due_date_index" ON "invoices" USING btree ("status","due_date");--> statement-breakpoint
CREATE INDEX "payments_business_id_invoice_id_index" ON "payments" USING btree ("business_id","invoice_id");--> statement-breakpoint
CREATE INDEX "applications_applicant_business_id_created_at_id_index" ON "applications" USING btree ("applicant_business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "business_blocks_blocked_business_id_index" ON "business_blocks" USING btree ("blocked_business_id");--> statement-breakpoint
CREATE INDEX "job_reports_job_id_index" ON "job_reports" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "jobs_board" ON "jobs" USING btree ("date","created_at","id","pay","pay_unit","vehicle_type") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "jobs_board_by_prefecture" ON "jobs" USING btree ("prefecture","date","created_at","id","pay","pay_unit","vehicle_type") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "jobs_board_by_pay" ON "jobs" USING btree ("pay_unit","pay") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "jobs_poster_business_id_created_at_id_index" ON "jobs" USING btree ("poster_business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_document_date_index" ON "ledger_entries" USING btree ("business_id","document_date");--> statement-breakpoint
CREATE INDEX "ledger_entries_business_id_work_date_index" ON "ledger_entries" USING btree ("business_id","work_date");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "receipts_expires_at_index" ON "receipts" USING btree ("expires_at") WHERE "receipts"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "shifts_business_id_start_id_index" ON "shifts" USING btree ("business_id","start","id");--> statement-breakpoint
CREATE INDEX "shifts_business_id_driver_user_id_start_index" ON "shifts" USING btree ("business_id","driver_user_id","start");--> statement-breakpoint
CREATE INDEX "shifts_business_id_series_id_index" ON "shifts" USING btree ("business_id","series_id");--> statement-breakpoint
CREATE INDEX "shifts_start_index" ON "shifts" USING btree ("start");--> statement-breakpoint
CREATE INDEX "payment_statements_list_index" ON "payment_statements" USING btree ("business_id","period_end","created_at","id");--> statement-breakpoint
CREATE INDEX "payment_statements_driver_index" ON "payment_statements" USING btree ("business_id","driver_user_id","period_end");--> statement-breakpoint
CREATE INDEX "subscriptions_business_id_index" ON "subscriptions" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "work_records_business_id_date_created_at_id_index" ON "work_records" USING btree ("business_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "work_records_business_id_driver_user_id_date_index" ON "work_records" USING btree ("business_id","driver_user_id","date");--> statement-breakpoint
CREATE INDEX "work_records_business_id_invoice_id_index" ON "work_records" USING btree ("business_id","invoice_id");--> statement-breakpoint
CREATE INDEX "work_records_business_id_income_id_index" ON "work_records" USING btree ("business_id","income_id");--> statement-breakpoint
CREATE INDEX "work_records_business_id_statement_id_index" ON "work_records" USING btree ("business_id","statement_id");--> statement-breakpoint
CREATE INDEX "work_records_unbilled_index" ON "work_records" USING btree ("business_id","date") WHERE bill_amount is null;--> statement-breakpoint
CREATE INDEX "work_records_unpaid_index" ON "work_records" USING btree ("business_id","date") WHERE pay_amount is null;