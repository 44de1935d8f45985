import { validateAmount, type Denomination } from './money';
import { validateText } from './text';

export const PROMISE_OUTCOMES = ['yes', 'partly', 'no'] as const;
export type PromiseOutcome = (typeof PROMISE_OUTCOMES)[number];

export const TEXT_ANSWER_NAMES = ['promiseNote', 'wentWell', 'surprised', 'changeNext'] as const;
export type TextAnswerName = (typeof TEXT_ANSWER_NAMES)[number];

export const MAX_ANSWER_LENGTH = 1000;

/** Answers are stored step by step, so a step not yet reached is null or empty. */
export type ReflectionAnswers = Record<TextAnswerName, string> & {
  actualSavedMinor: number | null;
  promiseKept: PromiseOutcome | null;
};

export type Reflection = ReflectionAnswers & {
  monthId: string;
  /** null while the reflection is in progress. Reopening the month keeps it. */
  completedAt: string | null;
};

type ReflectionContext = { denomination: Denomination; existingAmountsMinor: number[] };

/** Returns `answers` in their stored form, or throws `invalidInput`. */
export function validateAnswers(
  answers: ReflectionAnswers,
  context: ReflectionContext,
): ReflectionAnswers {
  const bounds = { ...context, allowZero: true, allowNegative: true };
  return {
    actualSavedMinor:
      answers.actualSavedMinor === null
        ? null
        : validateAmount('actualSavedMinor', answers.actualSavedMinor, bounds),
    promiseKept: answers.promiseKept,
    promiseNote: validateText('promiseNote', answers.promiseNote, MAX_ANSWER_LENGTH),
    wentWell: validateText('wentWell', answers.wentWell, MAX_ANSWER_LENGTH),
    surprised: validateText('surprised', answers.surprised, MAX_ANSWER_LENGTH),
    changeNext: validateText('changeNext', answers.changeNext, MAX_ANSWER_LENGTH),
  };
}
