import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { TEXT_ANSWER_NAMES, type Reflection } from '@/lib/kakeibo/reflection';

function Answer({ label, text }: { label: string; text: string }) {
  return (
    <View>
      <Typography variant="caption">{label}</Typography>
      <Typography>{text}</Typography>
    </View>
  );
}

type Props = { reflection: Reflection };

export function WrittenAnswers({ reflection }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {reflection.promiseKept && (
        <Answer
          label={t('journal.promisesKept')}
          text={t(`reflection.outcomes.${reflection.promiseKept}`)}
        />
      )}
      {TEXT_ANSWER_NAMES.filter((name) => reflection[name] !== '').map((name) => (
        <Answer key={name} label={t(`reflection.answers.${name}`)} text={reflection[name]} />
      ))}
    </>
  );
}
