import type { Category } from '@/lib/kakeibo/category';
import type { PlanInput } from '@/lib/kakeibo/plan';

export const SAMPLE_TAGS = {
  coffee: { name: 'Coffee', emoji: '☕' },
  eatingOut: { name: 'Eating out', emoji: '🍝' },
  gifts: { name: 'Gifts', emoji: '🎁' },
  groceries: { name: 'Groceries', emoji: '🛒' },
  health: { name: 'Health', emoji: '💊' },
  home: { name: 'Home', emoji: '🏠' },
  transport: { name: 'Transport', emoji: '🚲' },
};

type EntryTemplate = {
  note: string;
  /** null for income. */
  category: Category | null;
  monthlyFrequency: number;
  amountRange: [minMinor: number, maxMinor: number];
  tag?: keyof typeof SAMPLE_TAGS;
};

// prettier-ignore
export const ENTRY_TEMPLATES: EntryTemplate[] = [
  { note: 'Supermarket', category: 'needs', monthlyFrequency: 7, amountRange: [1800, 6200], tag: 'groceries' },
  { note: 'Bakery', category: 'needs', monthlyFrequency: 6, amountRange: [240, 780], tag: 'groceries' },
  { note: 'Farmers’ market', category: 'needs', monthlyFrequency: 3, amountRange: [900, 2400], tag: 'groceries' },
  { note: 'Train ticket', category: 'needs', monthlyFrequency: 3, amountRange: [480, 1900], tag: 'transport' },
  { note: 'Pharmacy', category: 'needs', monthlyFrequency: 1, amountRange: [600, 2400], tag: 'health' },
  { note: 'Caffè and cornetto', category: 'wants', monthlyFrequency: 10, amountRange: [280, 420], tag: 'coffee' },
  { note: 'Lunch with colleagues', category: 'wants', monthlyFrequency: 4, amountRange: [1100, 1800], tag: 'eatingOut' },
  { note: 'Pizza night', category: 'wants', monthlyFrequency: 2, amountRange: [1800, 3600], tag: 'eatingOut' },
  { note: 'Clothes', category: 'wants', monthlyFrequency: 1, amountRange: [2500, 8900] },
  { note: 'Flowers', category: 'wants', monthlyFrequency: 1, amountRange: [900, 2400], tag: 'gifts' },
  { note: 'Cinema', category: 'culture', monthlyFrequency: 2, amountRange: [850, 1700] },
  { note: 'Bookshop', category: 'culture', monthlyFrequency: 1.5, amountRange: [1200, 2800] },
  { note: 'Museum', category: 'culture', monthlyFrequency: 1, amountRange: [800, 1600] },
  { note: 'Concert tickets for a birthday', category: 'culture', monthlyFrequency: 0.3, amountRange: [4000, 7500], tag: 'gifts' },
  { note: 'Bicycle repair', category: 'unexpected', monthlyFrequency: 0.6, amountRange: [1500, 5500], tag: 'transport' },
  { note: 'Dentist', category: 'unexpected', monthlyFrequency: 0.25, amountRange: [7000, 14000], tag: 'health' },
  { note: 'Plumber', category: 'unexpected', monthlyFrequency: 0.25, amountRange: [6000, 12000], tag: 'home' },
  { note: 'Sold old books', category: null, monthlyFrequency: 0.4, amountRange: [1500, 4500] },
  { note: 'Private lesson', category: null, monthlyFrequency: 0.6, amountRange: [3000, 6000] },
];

export const SAMPLE_PLAN: PlanInput = {
  incomeLines: [{ label: 'Salary', amountMinor: 225_000 }],
  fixedLines: [
    { label: 'Rent', amountMinor: 82_000 },
    { label: 'Electricity and gas', amountMinor: 11_500 },
    { label: 'Phone and internet', amountMinor: 4_000 },
    { label: 'Insurance', amountMinor: 2_500 },
  ],
  savingsGoalMinor: 40_000,
  savingsPurpose: 'Two weeks in Japan',
  promises: ['Wait a day before buying anything over 50'],
  limits: { needs: 45_000, wants: 22_000, culture: 10_000, unexpected: null },
};

export const SAMPLE_ANSWERS = [
  {
    promiseNote: 'Easier than expected after the first week.',
    wentWell: 'Cooking on Sunday covered most lunches.',
    surprised: 'How much the small coffees add up to.',
    changeNext: 'Bring lunch from home three days a week',
  },
  {
    promiseNote: 'The busy weeks were the hard ones.',
    wentWell: 'I wrote everything down on the same day.',
    surprised: 'The market was cheaper than the supermarket.',
    changeNext: 'Shop with a list, once a week',
  },
  {
    promiseNote: '',
    wentWell: 'Two free concerts in the park.',
    surprised: 'I did not miss the things I put off buying.',
    changeNext: 'Borrow books from the library first',
  },
  {
    promiseNote: 'One slip, and I enjoyed it.',
    wentWell: 'Friends came over instead of going out.',
    surprised: '',
    changeNext: 'Cycle to work when it is dry',
  },
];
