import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { useFormats } from '@/hooks/useFormats';
import { joinFacts } from '@/lib/i18n/facts';
import type { PlanInput } from '@/lib/kakeibo/plan';
import { SPACING } from '@/lib/theme/metrics';

function PromiseLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="muted" />
      <Typography style={sharedStyles.fill}>{text}</Typography>
    </View>
  );
}

type Props = { plan: PlanInput };

/** Renders nothing for a plan with no purpose and no promise. */
export function PromisesCard({ plan: { savingsGoalMinor, savingsPurpose, promises } }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  if (savingsPurpose === '' && promises.length === 0) return null;

  const goalText =
    savingsGoalMinor > 0 && t('plan.saveAmount', { amount: formatMoney(savingsGoalMinor) });
  return (
    <Card testID="promises" background="page">
      <Typography role="heading" variant="caption">
        {t('plan.promises')}
      </Typography>
      {savingsPurpose !== '' && (
        <PromiseLine icon="piggy-bank-outline" text={joinFacts(goalText, savingsPurpose)} />
      )}
      {promises.map((promise, index) => (
        <PromiseLine key={index} icon="bookmark-outline" text={promise} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.inner },
});
