import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { openNewEntry } from '@/hooks/navigation';
import type { Day } from '@/lib/kakeibo/calendar';

function renderPlusIcon() {
  return <Icon name="plus" size={24} color="onAccent" />;
}

type Props = { date?: Day };

export function AddEntryButton({ date }: Props) {
  const { t } = useTranslation();
  return (
    <FAB
      icon={renderPlusIcon}
      animated={false}
      accessibilityLabel={t('entry.add')}
      onPress={() => openNewEntry(date)}
      style={styles.circle}
    />
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 28 },
});
