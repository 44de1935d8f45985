import { buildExpense } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { getEntryPage } from './entryList';
import { countTaggedEntries, deleteTag, listTags, saveTag } from './tags';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

test.each(['👨‍👩‍👧', '🇮🇹', '👍🏽'])('a tag with %s is created, renamed and deleted', async (emoji) => {
  const { id } = await saveTag(journal, { name: 'Family', emoji });

  await saveTag(journal, { name: 'Home', emoji }, id);
  expect(await listTags(journal)).toMatchObject([{ id, name: 'Home', emoji }]);

  await deleteTag(journal, id);
  expect(await listTags(journal)).toEqual([]);
});

test('rejects a name that differs from another only by case', async () => {
  await saveTag(journal, { name: 'caffè', emoji: '☕' });

  await expect(saveTag(journal, { name: 'CAFFÈ', emoji: '🎁' })).rejects.toMatchObject({
    code: 'duplicateTagName',
  });
});

test('a tag can change the case of its own name', async () => {
  const { id } = await saveTag(journal, { name: 'caffè', emoji: '☕' });

  await saveTag(journal, { name: 'Caffè', emoji: '☕' }, id);

  expect(await listTags(journal)).toMatchObject([{ name: 'Caffè' }]);
});

test('lists tags alphabetically, ignoring case and accents', async () => {
  for (const name of ['Zoo', 'école', 'auto']) await saveTag(journal, { name, emoji: '🎁' });

  expect((await listTags(journal)).map((tag) => tag.name)).toEqual(['auto', 'école', 'Zoo']);
});

describe('a tag on three entries', () => {
  let giftsTag;
  let otherTag;

  beforeEach(async () => {
    giftsTag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    otherTag = await saveTag(journal, { name: 'Coffee', emoji: '☕' });
    for (const tagIds of [[giftsTag.id], [giftsTag.id], [giftsTag.id, otherTag.id]]) {
      await saveEntry(journal, buildExpense({ tagIds }));
    }
  });

  test('is counted three times', async () => {
    expect(await countTaggedEntries(journal, giftsTag.id)).toBe(3);
  });

  test('leaves the entries and their other tags when deleted', async () => {
    await deleteTag(journal, giftsTag.id);

    const { entries } = await getEntryPage(journal, {});
    expect(entries.map((entry) => entry.tagIds)).toEqual([[otherTag.id], [], []]);
  });
});
