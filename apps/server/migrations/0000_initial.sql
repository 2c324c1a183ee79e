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
CREATE TABLE `agent_activity` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `agent_proposals` (
	`approval_id` text PRIMARY KEY NOT NULL,
	`token_id` text NOT NULL,
	`edit_hash` text NOT NULL,
	`import_rows` text NOT NULL,
	FOREIGN KEY (`approval_id`) REFERENCES `approvals`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `agent_proposals_token` ON `agent_proposals` (`token_id`);--> statement-breakpoint
CREATE TABLE `agent_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`agent_sees_delivery` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `agent_tokens` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`token_hash` text NOT NULL,
	`created_at` integer NOT NULL,
	`last_used_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `agent_tokens_tokenHash_unique` ON `agent_tokens` (`token_hash`);--> statement-breakpoint
CREATE TABLE `approvals` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`customer_id` text,
	`order_id` text,
	`check_id` text,
	`payload` text NOT NULL,
	`lookup_state` text DEFAULT 'not_applicable' NOT NULL,
	`lookup` text,
	`reason` text,
	`created_at` integer NOT NULL,
	`decided_at` integer,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `approvals_id_unique` ON `approvals` (`id`);--> statement-breakpoint
CREATE INDEX `approvals_state` ON `approvals` (`state`,`kind`);--> statement-breakpoint
CREATE INDEX `approvals_customer` ON `approvals` (`customer_id`,`state`);--> statement-breakpoint
CREATE INDEX `approvals_lookup_state` ON `approvals` (`lookup_state`);--> statement-breakpoint
CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`directory` text,
	`succeeded_at` integer,
	`size_bytes` integer NOT NULL,
	`attempted_at` integer NOT NULL,
	`failure_code` text,
	`is_recovery_key_stored` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `restores` (
	`id` integer PRIMARY KEY NOT NULL,
	`backup_created_at` integer NOT NULL,
	`restored_at` integer NOT NULL,
	`address_skip_count` integer NOT NULL,
	`is_reviewed` integer DEFAULT false NOT NULL,
	`scan_state` text DEFAULT 'pending' NOT NULL,
	`scanned_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `skipped_addresses` (
	`address` text PRIMARY KEY NOT NULL,
	`restore_id` integer NOT NULL,
	`receiving_key_id` integer NOT NULL,
	`derivation_index` integer NOT NULL,
	FOREIGN KEY (`restore_id`) REFERENCES `restores`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`receiving_key_id`) REFERENCES `receiving_keys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `unmatched_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`reference` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`chain` text,
	`address` text,
	`is_resolved` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`address`) REFERENCES `skipped_addresses`(`address`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `unmatched_payments_reference_unique` ON `unmatched_payments` (`reference`);--> statement-breakpoint
CREATE TABLE `card_accounts` (
	`id` integer PRIMARY KEY NOT NULL,
	`secret_key` text,
	`webhook_secret` text,
	`is_test_mode` integer NOT NULL,
	`state` text NOT NULL,
	`latest_checkout_at` integer NOT NULL,
	`polled_at` integer DEFAULT 0 NOT NULL,
	`poll_attempted_at` integer DEFAULT 0 NOT NULL,
	`read_count` integer DEFAULT 0 NOT NULL,
	`read_day_index` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `card_links` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	`order_id` text NOT NULL,
	`url` text NOT NULL,
	`state` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `card_accounts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `card_links_order` ON `card_links` (`order_id`);--> statement-breakpoint
CREATE INDEX `card_links_state` ON `card_links` (`state`,`account_id`,`updated_at`);--> statement-breakpoint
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
	`withheld` text,
	`is_welcomed` integer DEFAULT false NOT NULL,
	`has_seen_qty_hint` integer DEFAULT false NOT NULL,
	`rate_window_started_at` integer DEFAULT 0 NOT NULL,
	`rate_window_message_count` integer DEFAULT 0 NOT NULL,
	`is_escalated` integer DEFAULT false NOT NULL,
	`is_assistant_paused` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `conversations_escalated` ON `conversations` (`customer_id`) WHERE is_escalated;--> statement-breakpoint
CREATE TABLE `check_passes` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`check_id` text NOT NULL,
	`check_type` text NOT NULL,
	`check_message` text NOT NULL,
	`state` text DEFAULT 'valid' NOT NULL,
	`answered_at` integer NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `check_passes_customer` ON `check_passes` (`customer_id`,`check_id`);--> statement-breakpoint
CREATE INDEX `check_passes_check` ON `check_passes` (`check_id`);--> statement-breakpoint
CREATE TABLE `check_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`check_id` text NOT NULL,
	`licence_draft` text,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`check_id`) REFERENCES `checks`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `check_questions_orderId_unique` ON `check_questions` (`order_id`);--> statement-breakpoint
CREATE TABLE `checks` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`message` text NOT NULL,
	`provider_url` text,
	`scope` text NOT NULL,
	`enabled` integer DEFAULT true NOT NULL,
	`version` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_checks` (
	`product_id` text NOT NULL,
	`check_id` text NOT NULL,
	PRIMARY KEY(`product_id`, `check_id`),
	FOREIGN KEY (`check_id`) REFERENCES `checks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `product_checks_check` ON `product_checks` (`check_id`);--> statement-breakpoint
CREATE TABLE `compaction_request` (
	`id` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chain_statuses` (
	`chain` text PRIMARY KEY NOT NULL,
	`is_reachable` integer NOT NULL,
	`scanned_at` integer DEFAULT 0 NOT NULL,
	`fully_scanned_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `crypto_invoices` (
	`order_id` text PRIMARY KEY NOT NULL,
	`receiving_key_id` integer NOT NULL,
	`derivation_index` integer NOT NULL,
	`address` text NOT NULL,
	`chain` text NOT NULL,
	`token` text NOT NULL,
	`issued_pairs` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`usd_rate` text NOT NULL,
	`watch_until` integer,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`receiving_key_id`) REFERENCES `receiving_keys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `crypto_invoices_address_unique` ON `crypto_invoices` (`address`);--> statement-breakpoint
CREATE INDEX `crypto_invoices_watch` ON `crypto_invoices` (`watch_until`);--> statement-breakpoint
CREATE TABLE `invoice_balances` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`chain` text NOT NULL,
	`token` text NOT NULL,
	`decimals` integer NOT NULL,
	`seen_units` text NOT NULL,
	`seen_block_number` integer NOT NULL,
	`seen_block_hash` text NOT NULL,
	`confirmed_units` text NOT NULL,
	`credited_units` text NOT NULL,
	`swept_units` text NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `crypto_invoices`(`order_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoice_balances_token` ON `invoice_balances` (`order_id`,`chain`,`token`);--> statement-breakpoint
CREATE INDEX `invoice_balances_unconfirmed` ON `invoice_balances` (`chain`) WHERE seen_units <> confirmed_units;--> statement-breakpoint
CREATE INDEX `invoice_balances_funded` ON `invoice_balances` (`id`) WHERE confirmed_units <> swept_units;--> statement-breakpoint
CREATE TABLE `receiving_keys` (
	`id` integer PRIMARY KEY NOT NULL,
	`extended_public_key` text NOT NULL,
	`first_address` text NOT NULL,
	`parent_path` text NOT NULL,
	`next_index` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `receiving_keys_firstAddress_unique` ON `receiving_keys` (`first_address`);--> statement-breakpoint
CREATE TABLE `sweep_authorizations` (
	`id` integer PRIMARY KEY NOT NULL,
	`balance_id` integer NOT NULL,
	`nonce` text NOT NULL,
	`amount_units` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`balance_id`) REFERENCES `invoice_balances`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sweep_authorizations_nonce` ON `sweep_authorizations` (`balance_id`,`nonce`);--> statement-breakpoint
CREATE INDEX `sweep_authorizations_created` ON `sweep_authorizations` (`created_at`);--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`messenger_handle` text NOT NULL,
	`display_name` text NOT NULL,
	`search_text` text NOT NULL,
	`language` text,
	`saved_address` text,
	`is_blocked` integer DEFAULT false NOT NULL,
	`is_erased` integer DEFAULT false NOT NULL,
	`identity_changed_at` integer,
	`last_message_at` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `customers_messengerHandle_unique` ON `customers` (`messenger_handle`);--> statement-breakpoint
CREATE INDEX `customers_search` ON `customers` (`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `customers_last_message` ON `customers` (`last_message_at`,`id`);--> statement-breakpoint
CREATE INDEX `customers_identity_changed` ON `customers` (`identity_changed_at`) WHERE identity_changed_at is not null;--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`file_id` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	FOREIGN KEY (`file_id`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `product_documents` (
	`product_id` text NOT NULL,
	`document_id` text NOT NULL,
	PRIMARY KEY(`product_id`, `document_id`),
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `product_documents_document` ON `product_documents` (`document_id`);--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`mime_type` text NOT NULL,
	`expires_at` integer,
	`content` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `files_expires_at` ON `files` (`expires_at`);--> statement-breakpoint
CREATE TABLE `inbox_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`transcript_retention_days` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reply_requests` (
	`message_id` integer PRIMARY KEY NOT NULL,
	`request_id` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `outgoing_messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reply_requests_requestId_unique` ON `reply_requests` (`request_id`);--> statement-breakpoint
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
CREATE INDEX `incoming_messages_transcript` ON `incoming_messages` (`sender_id`);--> statement-breakpoint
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
	`retry_delay_ms` integer DEFAULT 0 NOT NULL,
	`has_unconfirmed_attempt` integer DEFAULT false NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`discarded_at` integer
);
--> statement-breakpoint
CREATE INDEX `outgoing_messages_recipient` ON `outgoing_messages` (`recipient_id`);--> statement-breakpoint
CREATE INDEX `outgoing_messages_prompts` ON `outgoing_messages` (`recipient_id`,`sent_at`) WHERE prompt is not null;--> statement-breakpoint
CREATE INDEX `outgoing_messages_failed` ON `outgoing_messages` (`id`) WHERE failure_code is not null;--> statement-breakpoint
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
	`is_test_payment` integer DEFAULT false NOT NULL,
	`received_minor` integer DEFAULT 0 NOT NULL,
	`refunded_minor` integer DEFAULT 0 NOT NULL,
	`is_fully_refunded` integer DEFAULT false NOT NULL,
	`tracking_text` text,
	`private_note` text DEFAULT '' NOT NULL,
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
CREATE INDEX `orders_fully_refunded` ON `orders` (`state`) WHERE is_fully_refunded;--> statement-breakpoint
CREATE INDEX `orders_customer` ON `orders` (`customer_id`,`number`,`state`,`received_minor`,`refunded_minor`,`is_test_payment`);--> statement-breakpoint
CREATE INDEX `orders_paid_totals` ON `orders` (`paid_at`,`received_minor`,`refunded_minor`) WHERE paid_at is not null and not is_test_payment;--> statement-breakpoint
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
	`paired_at` integer NOT NULL,
	`last_seen_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_tokenHash_unique` ON `devices` (`token_hash`);--> statement-breakpoint
CREATE TABLE `pairing_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payment_exceptions` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`payment_id` integer NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`token_amount` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payment_exceptions_order` ON `payment_exceptions` (`order_id`,`state`);--> statement-breakpoint
CREATE INDEX `payment_exceptions_state` ON `payment_exceptions` (`state`);--> statement-breakpoint
CREATE TABLE `payment_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`manual_enabled` integer DEFAULT false NOT NULL,
	`manual_text` text DEFAULT '' NOT NULL,
	`card_enabled` integer DEFAULT false NOT NULL,
	`card_account_id` integer,
	`crypto_enabled` integer DEFAULT false NOT NULL,
	`crypto_pairs` text DEFAULT '[{"chain":"base","token":"USDC"}]' NOT NULL,
	`receiving_key_id` integer,
	`usd_rate` text DEFAULT '' NOT NULL,
	`usd_rate_currency` text DEFAULT '' NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	FOREIGN KEY (`card_account_id`) REFERENCES `card_accounts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`receiving_key_id`) REFERENCES `receiving_keys`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` integer PRIMARY KEY NOT NULL,
	`reference` text NOT NULL,
	`order_id` text NOT NULL,
	`method` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`token_amount` text,
	`card_account_id` integer,
	`is_test_mode` integer DEFAULT false NOT NULL,
	`received_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`card_account_id`) REFERENCES `card_accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payments_reference_unique` ON `payments` (`reference`);--> statement-breakpoint
CREATE INDEX `payments_order` ON `payments` (`order_id`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `refunds` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`exception_id` text,
	`is_order_refund` integer DEFAULT true NOT NULL,
	`card_payment_id` integer,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`token_amount` text,
	`reason` text DEFAULT '' NOT NULL,
	`restock_items` text DEFAULT '[]' NOT NULL,
	`state` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`exception_id`) REFERENCES `payment_exceptions`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`card_payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `refunds_order` ON `refunds` (`order_id`);--> statement-breakpoint
CREATE INDEX `refunds_state` ON `refunds` (`state`);--> statement-breakpoint
CREATE TABLE `storage_probes` (
	`content` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `verified_time` (
	`id` integer PRIMARY KEY NOT NULL,
	`time_ms` integer NOT NULL
);
