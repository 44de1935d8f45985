import { useTranslation } from 'react-i18next';

import { RadioList } from '@/components/ui/form/RadioList';
import { Section } from '@/components/ui/Section';
import { useFormats } from '@/hooks/useFormats';
import type { QuestionsStage } from '@/lib/journal/importStages';
import {
  EXPENSE_SIGNS,
  findTypeAnswer,
  type FormatAnswers,
  type FormatQuestion,
} from '@/lib/kakeibo/csv/format';
import { ENTRY_TYPES } from '@/lib/kakeibo/entry';

type AnswerProps = {
  question: FormatQuestion;
  label: string;
  answers: FormatAnswers;
  onAnswer: (answer: FormatAnswers) => void;
};

function AnswerOptions({ question, label, answers, onAnswer }: AnswerProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormats();

  switch (question.code) {
    case 'dateOrder': {
      const options = question.options.map(({ order, day }) => ({
        value: order,
        label: t(`import.dateOrders.${order}`),
        caption: day ? formatDay(day) : undefined,
      }));
      return (
        <RadioList
          label={label}
          options={options}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
    }
    case 'decimalSeparator': {
      const options = [
        { value: '.' as const, label: t('import.decimalDot') },
        { value: ',' as const, label: t('import.decimalComma') },
      ];
      return (
        <RadioList
          label={label}
          options={options}
          value={answers.decimalSeparator}
          onChange={(decimalSeparator) => onAnswer({ decimalSeparator })}
        />
      );
    }
    case 'expenseSign': {
      const options = EXPENSE_SIGNS.map((value) => ({
        value,
        label: t(`import.expenseSigns.${value}`),
      }));
      return (
        <RadioList
          label={label}
          options={options}
          value={answers.expenseSign}
          onChange={(expenseSign) => onAnswer({ expenseSign })}
        />
      );
    }
    case 'typeValue':
      return (
        <RadioList
          label={label}
          options={ENTRY_TYPES.map((value) => ({ value, label: t(`entryTypes.${value}`) }))}
          value={findTypeAnswer(answers, question.text) ?? undefined}
          onChange={(type) =>
            onAnswer({ typeValues: { ...answers.typeValues, [question.text]: type } })
          }
        />
      );
  }
}

type Props = { stage: QuestionsStage; onChange: (stage: QuestionsStage) => void };

export function QuestionsStep({ stage, onChange }: Props) {
  const { t } = useTranslation();
  const mergeAnswer = (answer: FormatAnswers) =>
    onChange({ ...stage, answers: { ...stage.answers, ...answer } });

  return stage.analysis.questions.map((question) => {
    const { code, line, text } = question;
    const title = t(`import.questions.${code}`, { text });
    return (
      <Section key={title} title={title} caption={t('import.example', { line, text })}>
        <AnswerOptions
          question={question}
          label={title}
          answers={stage.answers}
          onAnswer={mergeAnswer}
        />
      </Section>
    );
  });
}
