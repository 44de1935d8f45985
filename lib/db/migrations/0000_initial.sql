CREATE TABLE `category_limits` (
	`month_id` text NOT NULL,
	`category` text NOT NULL,
	`limit_minor` integer,
	PRIMARY KEY(`month_id`, `category`),
	FOREIGN KEY (`month_id`) REFERENCES `month_plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "category_enum" CHECK(category in ('needs', 'wants', 'culture', 'unexpected')),
	CONSTRAINT "limit_minor_range" CHECK(typeof(limit_minor) in ('integer', 'null') and limit_minor between 0 and 99999999900)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`category` text,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`folded_note` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "type_enum" CHECK(type in ('expense', 'income')),
	CONSTRAINT "amount_minor_range" CHECK(typeof(amount_minor) in ('integer', 'null') and amount_minor between 1 and 99999999900),
	CONSTRAINT "category_enum" CHECK(category in ('needs', 'wants', 'culture', 'unexpected')),
	CONSTRAINT "category_matches_type" CHECK((type = 'expense') = (category is not null)),
	CONSTRAINT "date_format" CHECK(date(date, '+0 days') is date),
	CONSTRAINT "note_length" CHECK(length(note) between 0 and 200)
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`,`created_at`,`id`,`type`,`category`,`amount_minor`,`folded_note`);--> statement-breakpoint
CREATE TABLE `entry_tags` (
	`entry_id` text NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`entry_id`, `tag_id`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_tags_by_tag` ON `entry_tags` (`tag_id`);--> statement-breakpoint
CREATE TABLE `month_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`savings_goal_minor` integer NOT NULL,
	`savings_purpose` text NOT NULL,
	`promises` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "month_format" CHECK(date(month || '-01', '+0 days') is month || '-01'),
	CONSTRAINT "savings_goal_minor_range" CHECK(typeof(savings_goal_minor) in ('integer', 'null') and savings_goal_minor between 0 and 99999999900),
	CONSTRAINT "savings_purpose_length" CHECK(length(savings_purpose) between 0 and 80),
	CONSTRAINT "promises_format" CHECK(json_type(promises) = 'array' and json_array_length(promises) <= 3),
	CONSTRAINT "status_enum" CHECK(status in ('draft', 'active', 'closed'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `month_plans_month_unique` ON `month_plans` (`month`);--> statement-breakpoint
CREATE TABLE `plan_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`month_id` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`month_id`) REFERENCES `month_plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "kind_enum" CHECK(kind in ('income', 'fixed')),
	CONSTRAINT "label_length" CHECK(length(label) between 0 and 40),
	CONSTRAINT "amount_minor_range" CHECK(typeof(amount_minor) in ('integer', 'null') and amount_minor between 1 and 99999999900)
);
--> statement-breakpoint
CREATE INDEX `plan_lines_by_month` ON `plan_lines` (`month_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `reflections` (
	`month_id` text PRIMARY KEY NOT NULL,
	`actual_saved_minor` integer,
	`promise_kept` text,
	`promise_note` text NOT NULL,
	`went_well` text NOT NULL,
	`surprised` text NOT NULL,
	`change_next` text NOT NULL,
	`completed_at` text,
	FOREIGN KEY (`month_id`) REFERENCES `month_plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "actual_saved_minor_range" CHECK(typeof(actual_saved_minor) in ('integer', 'null') and actual_saved_minor between -9007199254740991 and 9007199254740991),
	CONSTRAINT "promise_kept_enum" CHECK(promise_kept in ('yes', 'partly', 'no')),
	CONSTRAINT "promise_note_length" CHECK(length(promise_note) between 0 and 1000),
	CONSTRAINT "went_well_length" CHECK(length(went_well) between 0 and 1000),
	CONSTRAINT "surprised_length" CHECK(length(surprised) between 0 and 1000),
	CONSTRAINT "change_next_length" CHECK(length(change_next) between 0 and 1000),
	CONSTRAINT "completed_has_answers" CHECK(completed_at is null or (actual_saved_minor is not null and promise_kept is not null))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency_code` text NOT NULL,
	`stored_decimals` integer NOT NULL,
	`week_start` integer NOT NULL,
	`language` text,
	`appearance` text NOT NULL,
	`hide_amounts` integer NOT NULL,
	`reminder_mode` text NOT NULL,
	`reminder_time` text NOT NULL,
	`reminder_weekday` integer NOT NULL,
	`reminder_day` integer NOT NULL,
	`onboarded` integer NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "single_row" CHECK(id = 1),
	CONSTRAINT "currency_code_enum" CHECK(currency_code in ('EUR', 'USD', 'GBP', 'JPY', 'CHF', 'CAD', 'AUD', 'NZD', 'CNY', 'HKD', 'SGD', 'KRW', 'INR', 'IDR', 'THB', 'PHP', 'SEK', 'NOK', 'DKK', 'PLN', 'CZK', 'HUF', 'RON', 'TRY', 'BRL', 'MXN', 'ZAR')),
	CONSTRAINT "stored_decimals_enum" CHECK(stored_decimals in (0, 2)),
	CONSTRAINT "week_start_range" CHECK(typeof(week_start) in ('integer', 'null') and week_start between 0 and 1),
	CONSTRAINT "appearance_enum" CHECK(appearance in ('system', 'light', 'dark')),
	CONSTRAINT "hide_amounts_range" CHECK(typeof(hide_amounts) in ('integer', 'null') and hide_amounts between 0 and 1),
	CONSTRAINT "reminder_mode_enum" CHECK(reminder_mode in ('off', 'daily', 'weekly', 'monthly')),
	CONSTRAINT "reminder_time_format" CHECK(reminder_time glob '[0-2][0-9]:[0-5][0-9]' and reminder_time < '24:00'),
	CONSTRAINT "reminder_weekday_range" CHECK(typeof(reminder_weekday) in ('integer', 'null') and reminder_weekday between 0 and 6),
	CONSTRAINT "reminder_day_range" CHECK(typeof(reminder_day) in ('integer', 'null') and reminder_day between 1 and 28),
	CONSTRAINT "onboarded_range" CHECK(typeof(onboarded) in ('integer', 'null') and onboarded between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`emoji` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length(name) between 1 and 24),
	CONSTRAINT "name_without_separator" CHECK(instr(name, char(59)) = 0),
	CONSTRAINT "emoji_not_empty" CHECK(emoji <> '')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_key_unique` ON `tags` (`name_key`);