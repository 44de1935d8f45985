import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DataRows } from '@/components/settings/DataRows';
import { PreferenceRows } from '@/components/settings/PreferenceRows';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('tabs.settings')}>
      <PreferenceRows />
      <DataRows />
      <RowGroup>
        <NavigationRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
