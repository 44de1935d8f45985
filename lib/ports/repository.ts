import type { DateRange, Month } from '@/lib/kakeibo/calendar';
import type { DecimalCount } from '@/lib/kakeibo/currencies';
import type { Entry, EntryInput } from '@/lib/kakeibo/entry';
import type { EntryFilter } from '@/lib/kakeibo/entryFilter';
import type { MonthPlan, MonthStatus } from '@/lib/kakeibo/plan';
import type { Reflection } from '@/lib/kakeibo/reflection';
import type { Settings } from '@/lib/kakeibo/settings';
import type { Tag } from '@/lib/kakeibo/tag';
import type { DayTotals, EntryTotals, TagTotal } from '@/lib/kakeibo/totals';

export interface SettingsRepository {
  /** Returns the defaults until settings are first saved. */
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}

/** A plan is read and written together with its lines and limits. */
export interface PlanRepository {
  /** Lists plans from `firstMonth` to `lastMonth` inclusive, drafts too, oldest first. */
  listPlans(firstMonth: Month, lastMonth: Month): Promise<MonthPlan[]>;
  /** Lists the months whose plan has `status`, oldest first. */
  listMonthsByStatus(status: MonthStatus): Promise<Month[]>;
  getPlan(month: Month): Promise<MonthPlan | null>;
  getMonthStatus(month: Month): Promise<MonthStatus | null>;
  /** Returns the latest plan before `month` that is not a draft. */
  getPreviousPlan(month: Month): Promise<MonthPlan | null>;
  savePlan(plan: MonthPlan): Promise<void>;
  saveMonthStatus(month: Month, status: MonthStatus, updatedAt: string): Promise<void>;
}

export interface ReflectionRepository {
  listReflections(firstMonth: Month, lastMonth: Month): Promise<Reflection[]>;
  getReflection(monthId: string): Promise<Reflection | null>;
  saveReflection(reflection: Reflection): Promise<void>;
}

export interface TagRepository {
  /** Sorted by name. */
  listTags(): Promise<Tag[]>;
  countTaggedEntries(tagId: string): Promise<number>;
  saveTag(tag: Tag): Promise<void>;
  /** Deletes the tag and its links, and keeps the entries. */
  deleteTag(tagId: string): Promise<void>;
}

/** The sort key of the last entry on a page. */
export type EntryCursor = Pick<Entry, 'date' | 'createdAt' | 'id'>;

export type EntryBatch = {
  entries: EntryInput[];
  /** undefined when the batch has fewer entries than its limit. */
  nextCursor: EntryCursor | undefined;
};

/** An entry is read and written together with its tag links. */
export interface EntryRepository {
  getEntry(entryId: string): Promise<Entry | null>;
  countEntries(): Promise<number>;
  /** Lists up to `limit` entries in `range`, oldest first, without their ids and timestamps. */
  listEntries(range: DateRange, limit: number, cursor?: EntryCursor): Promise<EntryBatch>;
  /** Lists up to `limit` matching entries, newest first, starting after `cursor`. */
  searchEntries(filter: EntryFilter, limit: number, cursor?: EntryCursor): Promise<Entry[]>;
  /** Returns the dates of the oldest and newest entries, or null with no entries. */
  getEntryDateRange(): Promise<DateRange | null>;
  saveEntry(entry: Entry): Promise<void>;
  insertEntries(entries: Entry[]): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}

export interface TotalsRepository {
  sumEntries(filter: EntryFilter): Promise<EntryTotals>;
  /** Returns one row per day that has a matching entry, oldest first. */
  sumEntriesByDay(filter: EntryFilter): Promise<DayTotals[]>;
  sumExpensesByTag(range: DateRange): Promise<TagTotal[]>;
}

/** Operates on every amount column of every table. */
export interface AmountRepository {
  /** Whether any amount, read as having 2 decimals, has a fraction. */
  hasFractionalAmounts(): Promise<boolean>;
  /** Converts from 0 to 2 decimals, or from 2 to 0 when no amount has a fraction. */
  rescaleAmounts(targetDecimals: DecimalCount): Promise<void>;
}

export type Repository = SettingsRepository &
  PlanRepository &
  ReflectionRepository &
  TagRepository &
  EntryRepository &
  TotalsRepository &
  AmountRepository;
