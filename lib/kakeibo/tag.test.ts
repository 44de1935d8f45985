import { findTagNameIssue, isSingleEmoji } from './tag';

describe('findTagNameIssue', () => {
  test.each([
    ['Gifts', ' gIFTS '],
    ['caffè', 'CAFFÈ'],
    ['caffè', 'caffe\u0300'],
    ['Straße', 'STRASSE'],
    ['подарки', 'ПОДАРКИ'],
    ['καφές', 'ΚΑΦΈΣ'],
    ['ταΐζω', 'ταΐζω'.toUpperCase()],
    ['içecek', 'İÇECEK'],
    ['ışık', 'IŞIK'],
    ['road trip', 'Road  trip'],
  ])('"%s" and "%s" are duplicates', (existingName, name) => {
    expect(findTagNameIssue(name, [{ name: existingName }])).toBe('duplicate');
  });

  test('names that differ by an accent are distinct', () => {
    expect(findTagNameIssue('papà', [{ name: 'papa' }])).toBeNull();
  });

  test.each([
    ['  ', 'empty'],
    ['a;b', 'containsSeparator'],
    ['a'.repeat(25), 'tooLong'],
    ['🎁'.repeat(24), null],
  ])('"%s" has the issue %s', (name, expected) => {
    expect(findTagNameIssue(name, [])).toBe(expected);
  });
});

describe('isSingleEmoji', () => {
  test.each(['🎁', '👨‍👩‍👧', '🇮🇹', '👍🏽', '1️⃣', '☕\uFE0F'])('accepts %s', (text) => {
    expect(isSingleEmoji(text)).toBe(true);
  });

  test.each(['', 'a', '1', '🎁🎁', '🎁a', 'a🎁', '🇮🇹🇯🇵'])('rejects "%s"', (text) => {
    expect(isSingleEmoji(text)).toBe(false);
  });
});
