import { saveTag } from '@/lib/journal/tags';

import { expect, test } from './support/test';

test('a tag with a joined emoji is created, edited and deleted', async ({ app }) => {
  async function submitTag(name, emoji) {
    await app.getField('Name').fill(name);
    await app.getField('Emoji').fill(emoji);
    await app.pressDialogButton('Save');
  }
  await app.launchWithJournal(undefined, { path: '/settings/tags' });

  await app.pressButton('New tag');
  await submitTag('Family', '👨‍👩‍👧');
  await expect(app.getButton('Edit Family')).toContainText('👨‍👩‍👧');

  await app.pressButton('Edit Family');
  await submitTag('Italy', '🇮🇹');
  await expect(app.getButton('Edit Italy')).toContainText('🇮🇹');

  await app.pressButton('Edit Italy');
  await submitTag('Worth it', '👍🏽');
  await expect(app.getButton('Edit Worth it')).toContainText('👍🏽');

  await app.pressButton('Delete Worth it');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No tags yet')).toBeVisible();
});

test('a duplicate name and a second emoji each get a message', async ({ app }) => {
  await app.launchWithJournal((journal) => saveTag(journal, { name: 'Caffè', emoji: '☕' }), {
    path: '/settings/tags',
  });

  await app.pressButton('New tag');
  await app.getField('Name').fill('CAFFÈ');
  await app.getField('Emoji').fill('☕🎁');
  await app.pressDialogButton('Save');

  await expect(app.dialog.getByRole('alert')).toContainText([
    'You already have a tag with this name.',
    'Enter a single emoji.',
  ]);
});
