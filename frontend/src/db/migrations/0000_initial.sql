CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`kind` text
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`storage_key` text,
	`owner_id` text,
	`mime` text NOT NULL,
	`kind` text NOT NULL,
	`extract_status` text NOT NULL,
	`extracted` text
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`replacement_id` text
);
--> statement-breakpoint
CREATE TABLE `platforms` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`currency` text NOT NULL,
	`distance_unit` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`date` text NOT NULL,
	`platform_id` text,
	`category_id` text,
	`shift_id` text,
	`vehicle_id` text,
	`note` text NOT NULL,
	`attachment_id` text,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`type`,`amount_minor`,`platform_id`,`category_id`,`deleted_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `transactions_by_shift` ON `transactions` (`shift_id`) WHERE shift_id is not null;--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`rejection_reason` text,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`category_id` text,
	`period` text NOT NULL,
	`limit_minor` integer NOT NULL,
	`alert_at_pct` integer NOT NULL,
	`previous_limits` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goal_contributions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`goal_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `savings_goals` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`target_minor` integer NOT NULL,
	`due_date` text,
	`pace_start_at` text,
	`status` text NOT NULL,
	`reminder_weekday` integer NOT NULL,
	`reminder_hour` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sent_alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`period_start` text NOT NULL,
	`period_end` text NOT NULL,
	`generated_at` text NOT NULL,
	`verify_code` text NOT NULL,
	`snapshot` text NOT NULL,
	`snapshot_hash` text NOT NULL,
	`scope` text NOT NULL,
	`time_zone` text NOT NULL,
	`start_at` text,
	`end_at` text,
	`currency` text,
	`distance_unit` text
);
--> statement-breakpoint
CREATE TABLE `scan_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`failure` text,
	`error_count` integer DEFAULT 0 NOT NULL,
	`captured_at` text NOT NULL,
	`last_odometer` real,
	`fields` text,
	`edits` text
);
--> statement-breakpoint
CREATE TABLE `shift_routes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`polyline` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text,
	`platform_ids` text NOT NULL,
	`mode` text NOT NULL,
	`status` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text,
	`odometer_unit` text NOT NULL,
	`start_odometer` real,
	`end_odometer` real,
	`manual_distance` real,
	`gps_distance_m` integer NOT NULL,
	`point_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shifts_by_start` ON `shifts` (`start_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `shifts_by_status` ON `shifts` (`status`,`start_at`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `route_points` (
	`shift_id` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracy_m` real NOT NULL,
	PRIMARY KEY(`shift_id`, `t`)
);
--> statement-breakpoint
CREATE TABLE `document_records` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`expires_at` text NOT NULL,
	`remind_days_before` integer NOT NULL,
	`attachment_id` text
);
--> statement-breakpoint
CREATE TABLE `maintenance_records` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer` real,
	`service_type` text NOT NULL,
	`cost_minor` integer,
	`transaction_id` text,
	`note` text NOT NULL,
	`attachment_id` text
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`name` text NOT NULL,
	`make` text,
	`model` text,
	`year` integer,
	`plate` text,
	`odometer_unit` text NOT NULL,
	`odometer_reading` real,
	`odometer_read_at` text
);
