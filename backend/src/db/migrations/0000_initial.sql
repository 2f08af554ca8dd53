CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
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
	"method" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"user_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "sync_checkpoints_user_id_sync_version_pk" PRIMARY KEY("user_id","sync_version")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"is_email_confirmed" boolean DEFAULT false NOT NULL,
	"is_pro" boolean DEFAULT false NOT NULL,
	"pro_expires_at" timestamp(3) with time zone,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"kind" text,
	CONSTRAINT "chat_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"storage_key" text,
	"owner_id" uuid,
	"mime" text NOT NULL,
	"kind" text NOT NULL,
	"extract_status" text NOT NULL,
	"extracted" jsonb,
	CONSTRAINT "attachments_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"replacement_id" uuid,
	CONSTRAINT "categories_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "platforms" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "platforms_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"currency" text NOT NULL,
	"distance_unit" text NOT NULL,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"type" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"date" timestamp(3) with time zone NOT NULL,
	"platform_id" uuid,
	"category_id" uuid,
	"shift_id" uuid,
	"vehicle_id" uuid,
	"note" text NOT NULL,
	"attachment_id" uuid,
	"source" text NOT NULL,
	CONSTRAINT "transactions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_id" uuid
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mime" text NOT NULL,
	CONSTRAINT "media_files_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "budgets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"category_id" uuid,
	"period" text NOT NULL,
	"limit_minor" bigint NOT NULL,
	"alert_at_pct" integer NOT NULL,
	"previous_limits" jsonb NOT NULL,
	CONSTRAINT "budgets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_contributions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"goal_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"date" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "goal_contributions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "savings_goals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"target_minor" bigint NOT NULL,
	"due_date" date,
	"pace_start_at" timestamp(3) with time zone,
	"status" text NOT NULL,
	"reminder_weekday" integer NOT NULL,
	"reminder_hour" integer NOT NULL,
	CONSTRAINT "savings_goals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sent_alerts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"key" text NOT NULL,
	CONSTRAINT "sent_alerts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"generated_at" timestamp(3) with time zone NOT NULL,
	"verify_code" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"snapshot_hash" text NOT NULL,
	"scope" jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"start_at" timestamp(3) with time zone,
	"end_at" timestamp(3) with time zone,
	"currency" text,
	"distance_unit" text,
	CONSTRAINT "reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shift_routes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"polyline" text NOT NULL,
	CONSTRAINT "shift_routes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"vehicle_id" uuid,
	"platform_ids" jsonb NOT NULL,
	"mode" text NOT NULL,
	"status" text NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" timestamp(3) with time zone,
	"odometer_unit" text NOT NULL,
	"start_odometer" double precision,
	"end_odometer" double precision,
	"manual_distance" double precision,
	"gps_distance_m" integer NOT NULL,
	"point_count" integer NOT NULL,
	CONSTRAINT "shifts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "document_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"vehicle_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"expires_at" date NOT NULL,
	"remind_days_before" integer NOT NULL,
	"attachment_id" uuid,
	CONSTRAINT "document_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "maintenance_records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"vehicle_id" uuid NOT NULL,
	"date" timestamp(3) with time zone NOT NULL,
	"odometer" double precision,
	"service_type" text NOT NULL,
	"cost_minor" bigint,
	"transaction_id" uuid,
	"note" text NOT NULL,
	"attachment_id" uuid,
	CONSTRAINT "maintenance_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" text NOT NULL,
	"make" text,
	"model" text,
	"year" integer,
	"plate" text,
	"odometer_unit" text NOT NULL,
	"odometer_reading" double precision,
	"odometer_read_at" timestamp(3) with time zone,
	CONSTRAINT "vehicles_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platforms" ADD CONSTRAINT "platforms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_contributions" ADD CONSTRAINT "goal_contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "savings_goals" ADD CONSTRAINT "savings_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_routes" ADD CONSTRAINT "shift_routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_records" ADD CONSTRAINT "document_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_sync_version_index" ON "chat_messages" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_created_at_index" ON "chat_messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "attachments_user_id_sync_version_index" ON "attachments" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "categories_user_id_sync_version_index" ON "categories" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "platforms_user_id_sync_version_index" ON "platforms" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "profiles_user_id_sync_version_index" ON "profiles" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "transactions_user_id_sync_version_index" ON "transactions" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "transactions_user_id_date_index" ON "transactions" USING btree ("user_id","date") WHERE "transactions"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "budgets_user_id_sync_version_index" ON "budgets" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "goal_contributions_user_id_sync_version_index" ON "goal_contributions" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "savings_goals_user_id_sync_version_index" ON "savings_goals" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "sent_alerts_user_id_sync_version_index" ON "sent_alerts" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "reports_user_id_sync_version_index" ON "reports" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "shift_routes_user_id_sync_version_index" ON "shift_routes" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "shifts_user_id_sync_version_index" ON "shifts" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "shifts_user_id_start_at_index" ON "shifts" USING btree ("user_id","start_at") WHERE "shifts"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "document_records_user_id_sync_version_index" ON "document_records" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "maintenance_records_user_id_sync_version_index" ON "maintenance_records" USING btree ("user_id","sync_version");--> statement-breakpoint
CREATE INDEX "vehicles_user_id_sync_version_index" ON "vehicles" USING btree ("user_id","sync_version");