import { commitChange, getToday, type Journal } from '@/lib/journal/journal';
import { finishPlan } from '@/lib/journal/plans';
import { finishReflection, getMonthReview } from '@/lib/journal/reflections';
import { completeSetup } from '@/lib/journal/settings';
import { saveTag } from '@/lib/journal/tags';
import {
  getFirstDay,
  getMonthOf,
  listDays,
  listMonths,
  shiftMonth,
  toLocalDate,
  type DateRange,
  type Month,
} from '@/lib/kakeibo/calendar';
import type { Entry } from '@/lib/kakeibo/entry';

import { createRandom } from './random';
import { ENTRY_TEMPLATES, SAMPLE_ANSWERS, SAMPLE_PLAN, SAMPLE_TAGS } from './sampleContent';

const MONTH_COUNT = 14;
const DAYS_PER_MONTH = 30;
const SEED = 31;

async function writeEntries(journal: Journal, range: DateRange): Promise<void> {
  const tagIdsByKey = new Map<string, string>();
  for (const [key, tag] of Object.entries(SAMPLE_TAGS)) {
    tagIdsByKey.set(key, (await saveTag(journal, tag)).id);
  }

  const random = createRandom(SEED);
  const entries: Entry[] = [];
  for (const date of listDays(range)) {
    for (const { note, category, monthlyFrequency, amountRange, tag } of ENTRY_TEMPLATES) {
      if (random.nextFraction() >= monthlyFrequency / DAYS_PER_MONTH) continue;
      const tagId = tag && tagIdsByKey.get(tag);
      // Just after midnight, so an entry added today sorts as the newest.
      const createdAt = new Date(toLocalDate(date).setHours(0, 0, 0, entries.length)).toISOString();
      entries.push({
        id: journal.ids.generateId(),
        type: category ? 'expense' : 'income',
        amountMinor: Math.round(random.nextInteger(...amountRange) / 10) * 10,
        category,
        date,
        note,
        tagIds: tagId ? [tagId] : [],
        createdAt,
        updatedAt: createdAt,
      });
    }
  }
  await commitChange(journal, (repository) => repository.insertEntries(entries));
}

/** Closes `month` and returns its resolution. */
async function writeReflection(
  journal: Journal,
  month: Month,
  monthIndex: number,
): Promise<string> {
  const review = await getMonthReview(journal, month);
  const answers = SAMPLE_ANSWERS[monthIndex % SAMPLE_ANSWERS.length];
  if (!review || !answers) throw new Error(`Sample month ${month} has no plan or no answers`);

  await finishReflection(journal, month, {
    ...answers,
    actualSavedMinor: review.figures.savedMinor,
    promiseKept: review.figures.remainingMinor >= 0 ? 'yes' : 'partly',
  });
  return answers.changeNext;
}

/** Fills an empty journal with 14 months that end today. Every past month is closed. */
export async function writeSampleJournal(journal: Journal): Promise<void> {
  const today = getToday(journal);
  const currentMonth = getMonthOf(today);
  const range = { from: getFirstDay(shiftMonth(currentMonth, 1 - MONTH_COUNT)), to: today };

  await completeSetup(journal, { currencyCode: 'EUR', weekStart: 1 });
  await writeEntries(journal, range);

  let resolution = '';
  for (const [monthIndex, month] of listMonths(range).entries()) {
    await finishPlan(journal, month, {
      ...SAMPLE_PLAN,
      promises: [...SAMPLE_PLAN.promises, resolution],
    });
    if (month < currentMonth) resolution = await writeReflection(journal, month, monthIndex);
  }
}
