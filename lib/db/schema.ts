import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WeekStart } from '@/lib/kakeibo/calendar';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { CURRENCY_CODES, type CurrencyCode, type DecimalCount } from '@/lib/kakeibo/currencies';
import { ENTRY_TYPES, MAX_NOTE_LENGTH } from '@/lib/kakeibo/entry';
import { MAX_STORED_AMOUNT_MINOR } from '@/lib/kakeibo/money';
import {
  MAX_LINE_LABEL_LENGTH,
  MAX_PROMISE_COUNT,
  MAX_SAVINGS_PURPOSE_LENGTH,
  MONTH_STATUSES,
} from '@/lib/kakeibo/plan';
import { MAX_ANSWER_LENGTH, PROMISE_OUTCOMES } from '@/lib/kakeibo/reflection';
import { MAX_REMINDER_DAY, REMINDER_MODES } from '@/lib/kakeibo/reminder';
import { APPEARANCES } from '@/lib/kakeibo/settings';
import { MAX_TAG_NAME_LENGTH, TAG_SEPARATOR } from '@/lib/kakeibo/tag';

function checkCondition(name: string, condition: string) {
  return check(name, sql.raw(condition));
}

function checkEnum(column: string, values: readonly string[]) {
  return checkCondition(`${column}_enum`, `${column} in ('${values.join("', '")}')`);
}

function checkInteger(column: string, min: number, max: number) {
  return checkCondition(
    `${column}_range`,
    `typeof(${column}) in ('integer', 'null') and ${column} between ${min} and ${max}`,
  );
}

function checkLength(column: string, max: number, min = 0) {
  return checkCondition(`${column}_length`, `length(${column}) between ${min} and ${max}`);
}

/** A date is valid when SQLite's normalization leaves it unchanged. */
function checkDate(name: string, expression: string) {
  return checkCondition(name, `date(${expression}, '+0 days') is ${expression}`);
}

export const SETTINGS_ROW_ID = 1;

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    currencyCode: text().$type<CurrencyCode>().notNull(),
    storedDecimals: integer().$type<DecimalCount>().notNull(),
    weekStart: integer().$type<WeekStart>().notNull(),
    language: text(),
    appearance: text({ enum: APPEARANCES }).notNull(),
    hideAmounts: integer({ mode: 'boolean' }).notNull(),
    reminderMode: text({ enum: REMINDER_MODES }).notNull(),
    reminderTime: text().notNull(),
    reminderWeekday: integer().notNull(),
    reminderDay: integer().notNull(),
    onboarded: integer({ mode: 'boolean' }).notNull(),
    revision: integer().notNull().default(0),
  },
  () => [
    checkCondition('single_row', `id = ${SETTINGS_ROW_ID}`),
    checkEnum('currency_code', CURRENCY_CODES),
    checkCondition('stored_decimals_enum', 'stored_decimals in (0, 2)'),
    checkInteger('week_start', 0, 1),
    checkEnum('appearance', APPEARANCES),
    checkInteger('hide_amounts', 0, 1),
    checkEnum('reminder_mode', REMINDER_MODES),
    checkCondition(
      'reminder_time_format',
      "reminder_time glob '[0-2][0-9]:[0-5][0-9]' and reminder_time < '24:00'",
    ),
    checkInteger('reminder_weekday', 0, 6),
    checkInteger('reminder_day', 1, MAX_REMINDER_DAY),
    checkInteger('onboarded', 0, 1),
  ],
);

export const monthPlans = sqliteTable(
  'month_plans',
  {
    id: text().primaryKey(),
    month: text().notNull().unique(),
    savingsGoalMinor: integer().notNull(),
    savingsPurpose: text().notNull(),
    promises: text({ mode: 'json' }).$type<string[]>().notNull(),
    status: text({ enum: MONTH_STATUSES }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  () => [
    checkDate('month_format', "month || '-01'"),
    checkInteger('savings_goal_minor', 0, MAX_STORED_AMOUNT_MINOR),
    checkLength('savings_purpose', MAX_SAVINGS_PURPOSE_LENGTH),
    checkCondition(
      'promises_format',
      `json_type(promises) = 'array' and json_array_length(promises) <= ${MAX_PROMISE_COUNT}`,
    ),
    checkEnum('status', MONTH_STATUSES),
  ],
);

function createMonthIdColumn() {
  return text()
    .notNull()
    .references(() => monthPlans.id, { onDelete: 'cascade' });
}

export const PLAN_LINE_KINDS = ['income', 'fixed'] as const;

export const planLines = sqliteTable(
  'plan_lines',
  {
    id: text().primaryKey(),
    monthId: createMonthIdColumn(),
    kind: text({ enum: PLAN_LINE_KINDS }).notNull(),
    label: text().notNull(),
    amountMinor: integer().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [
    index('plan_lines_by_month').on(table.monthId, table.sortOrder),
    checkEnum('kind', PLAN_LINE_KINDS),
    checkLength('label', MAX_LINE_LABEL_LENGTH),
    checkInteger('amount_minor', 1, MAX_STORED_AMOUNT_MINOR),
  ],
);

export const categoryLimits = sqliteTable(
  'category_limits',
  {
    monthId: createMonthIdColumn(),
    category: text({ enum: CATEGORIES }).notNull(),
    limitMinor: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.monthId, table.category] }),
    checkEnum('category', CATEGORIES),
    checkInteger('limit_minor', 0, MAX_STORED_AMOUNT_MINOR),
  ],
);

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amountMinor: integer().notNull(),
    category: text({ enum: CATEGORIES }),
    date: text().notNull(),
    note: text().notNull(),
    /** `foldForSearch(note)`. SQLite folds only ASCII. */
    foldedNote: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    // Covers paging, filtering, search and every total without reading the table.
    index('entries_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.type,
      table.category,
      table.amountMinor,
      table.foldedNote,
    ),
    checkEnum('type', ENTRY_TYPES),
    checkInteger('amount_minor', 1, MAX_STORED_AMOUNT_MINOR),
    checkEnum('category', CATEGORIES),
    checkCondition('category_matches_type', "(type = 'expense') = (category is not null)"),
    checkDate('date_format', 'date'),
    checkLength('note', MAX_NOTE_LENGTH),
  ],
);

export const tags = sqliteTable(
  'tags',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** `getTagNameKey(name)`. SQLite's NOCASE folds only ASCII. */
    nameKey: text().notNull().unique('tags_name_key_unique'),
    emoji: text().notNull(),
    createdAt: text().notNull(),
  },
  () => [
    checkLength('name', MAX_TAG_NAME_LENGTH, 1),
    // drizzle-kit truncates a CHECK expression at a literal semicolon.
    checkCondition(
      'name_without_separator',
      `instr(name, char(${TAG_SEPARATOR.charCodeAt(0)})) = 0`,
    ),
    checkCondition('emoji_not_empty', "emoji <> ''"),
  ],
);

export const entryTags = sqliteTable(
  'entry_tags',
  {
    entryId: text()
      .notNull()
      .references(() => entries.id, { onDelete: 'cascade' }),
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.tagId] }),
    index('entry_tags_by_tag').on(table.tagId),
  ],
);

export const reflections = sqliteTable(
  'reflections',
  {
    monthId: createMonthIdColumn().primaryKey(),
    actualSavedMinor: integer(),
    promiseKept: text({ enum: PROMISE_OUTCOMES }),
    promiseNote: text().notNull(),
    wentWell: text().notNull(),
    surprised: text().notNull(),
    changeNext: text().notNull(),
    completedAt: text(),
  },
  () => [
    // A saving is a sum of amounts, so the cap on one amount does not bound it.
    checkInteger('actual_saved_minor', Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
    checkEnum('promise_kept', PROMISE_OUTCOMES),
    checkLength('promise_note', MAX_ANSWER_LENGTH),
    checkLength('went_well', MAX_ANSWER_LENGTH),
    checkLength('surprised', MAX_ANSWER_LENGTH),
    checkLength('change_next', MAX_ANSWER_LENGTH),
    checkCondition(
      'completed_has_answers',
      'completed_at is null or (actual_saved_minor is not null and promise_kept is not null)',
    ),
  ],
);
