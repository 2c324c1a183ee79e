CREATE TABLE `alert_account` (
	`id` integer PRIMARY KEY NOT NULL,
	`messenger_handle` text,
	`display_name` text DEFAULT '' NOT NULL,
	`link_code` text,
	`link_code_expires_at` integer DEFAULT 0 NOT NULL,
	`reported_counts` text DEFAULT '{}' NOT NULL,
	`last_alert_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`label` text NOT NULL,
	`customer_id` text,
	`is_revoked` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invites_code_unique` ON `invites` (`code`);--> statement-breakpoint
CREATE INDEX `invites_customer` ON `invites` (`customer_id`);--> statement-breakpoint
CREATE TABLE `neutral_replies` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`sent_at` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `delivery_options` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`price_minor` integer NOT NULL,
	`is_pickup` integer DEFAULT false NOT NULL,
	`version` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`price_minor` integer NOT NULL,
	`stock` integer,
	`reserved` integer DEFAULT 0 NOT NULL,
	`category` text,
	`photo_id` text,
	`is_hidden` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "products_quantities" CHECK(stock >= 0 and reserved >= 0)
);
--> statement-breakpoint
CREATE INDEX `products_normalized_name` ON `products` (`normalized_name`);--> statement-breakpoint
CREATE TABLE `conversations` (
	`customer_id` text PRIMARY KEY NOT NULL,
	`cart` text NOT NULL,
	`current_product_id` text,
	`checkout` text,
	`is_escalated` integer DEFAULT false NOT NULL,
	`is_assistant_paused` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`messenger_handle` text NOT NULL,
	`display_name` text NOT NULL,
	`search_text` text NOT NULL,
	`language` text,
	`saved_address` text,
	`is_blocked` integer DEFAULT false NOT NULL,
	`identity_changed_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `customers_messengerHandle_unique` ON `customers` (`messenger_handle`);--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`mime_type` text NOT NULL,
	`expires_at` integer,
	`content` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `files_expires_at` ON `files` (`expires_at`);--> statement-breakpoint
CREATE TABLE `incoming_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sender_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`sender_timestamp` integer NOT NULL,
	`text` text NOT NULL,
	`attachment_kind` text,
	`received_at` integer NOT NULL,
	`handled_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `incoming_messages_sender` ON `incoming_messages` (`sender_id`,`sender_timestamp`);--> statement-breakpoint
CREATE INDEX `incoming_messages_unhandled` ON `incoming_messages` (`sender_id`) WHERE handled_at is null;--> statement-breakpoint
CREATE TABLE `outgoing_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recipient_id` text NOT NULL,
	`text` text NOT NULL,
	`bold_ranges` text NOT NULL,
	`attachments` text NOT NULL,
	`prompt` text,
	`author` text DEFAULT 'shop' NOT NULL,
	`created_at` integer NOT NULL,
	`sent_at` integer,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`failure_code` text,
	`retry_at` integer,
	`is_suspended` integer DEFAULT false NOT NULL,
	`discarded_at` integer
);
--> statement-breakpoint
CREATE INDEX `outgoing_messages_recipient` ON `outgoing_messages` (`recipient_id`);--> statement-breakpoint
CREATE INDEX `outgoing_messages_prompts` ON `outgoing_messages` (`recipient_id`,`sent_at`) WHERE prompt is not null;--> statement-breakpoint
CREATE INDEX `outgoing_messages_unsent` ON `outgoing_messages` (`recipient_id`) WHERE sent_at is null;--> statement-breakpoint
CREATE TABLE `order_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_number` integer NOT NULL,
	`type` text NOT NULL,
	`payment_method` text,
	`notice_id` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`order_number`) REFERENCES `orders`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_events_order` ON `order_events` (`order_number`);--> statement-breakpoint
CREATE TABLE `order_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_number` integer NOT NULL,
	`product_id` text NOT NULL,
	`name_snapshot` text NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`qty` integer NOT NULL,
	`shortage_qty` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`order_number`) REFERENCES `orders`(`number`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_lines_order` ON `order_lines` (`order_number`);--> statement-breakpoint
CREATE TABLE `order_sequence` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_number` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`customer_id` text NOT NULL,
	`state` text NOT NULL,
	`currency` text NOT NULL,
	`total_minor` integer NOT NULL,
	`delivery_option_id` text NOT NULL,
	`delivery_name` text NOT NULL,
	`delivery_price_minor` integer NOT NULL,
	`is_pickup` integer NOT NULL,
	`address` text,
	`payment_method` text,
	`tracking_text` text,
	`cancel_reason` text,
	`created_at` integer NOT NULL,
	`state_changed_at` integer NOT NULL,
	`reminded_at` integer,
	`confirmed_at` integer,
	`paid_at` integer,
	`fulfilled_at` integer,
	`version` integer DEFAULT 1 NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE INDEX `orders_state` ON `orders` (`state`);--> statement-breakpoint
CREATE INDEX `orders_customer` ON `orders` (`customer_id`);--> statement-breakpoint
CREATE INDEX `orders_paid_totals` ON `orders` (`paid_at`,`total_minor`) WHERE paid_at is not null;--> statement-breakpoint
CREATE TABLE `certificates` (
	`id` integer PRIMARY KEY NOT NULL,
	`certificate_pem` text NOT NULL,
	`private_key_pem` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`token_hash` text NOT NULL,
	`paired_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_tokenHash_unique` ON `devices` (`token_hash`);--> statement-breakpoint
CREATE TABLE `pairing_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payment_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`manual_enabled` integer DEFAULT false NOT NULL,
	`manual_text` text DEFAULT '' NOT NULL,
	`version` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shop_profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`photo_id` text,
	`about` text DEFAULT '' NOT NULL,
	`username` text DEFAULT '' NOT NULL,
	`access` text DEFAULT 'open' NOT NULL,
	`currency` text DEFAULT 'USD' NOT NULL,
	`time_zone` text NOT NULL,
	`is_open` integer DEFAULT true NOT NULL,
	`order_expiry_hours` integer DEFAULT 24 NOT NULL,
	`language` text DEFAULT 'en' NOT NULL,
	`welcome` text DEFAULT '' NOT NULL,
	`delivery_policy` text DEFAULT '' NOT NULL,
	`returns_policy` text DEFAULT '' NOT NULL,
	`version` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `synced_profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`about` text DEFAULT '' NOT NULL,
	`photo_id` text,
	`username` text DEFAULT '' NOT NULL,
	`username_link` text,
	`unavailable_username` text
);
