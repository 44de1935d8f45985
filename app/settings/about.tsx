import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TextCard } from '@/components/settings/TextCard';
import { Logo } from '@/components/ui/Logo';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Typography } from '@/components/ui/Typography';

export default function AboutRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('about.title')} headerLeft={<BackButton />}>
      <Logo />
      <Typography color="muted" isCentered>
        {t('about.version', { version: Constants.expoConfig?.version })}
      </Typography>
      <RowGroup>
        <NavigationRow
          icon="notebook-outline"
          title={t('method.title')}
          onPress={() => router.navigate('/settings/method')}
        />
      </RowGroup>
      <TextCard
        icon="shield-lock-outline"
        title={t('about.privacyTitle')}
        text={t('about.privacy')}
      />
      <TextCard
        icon="cloud-off-outline"
        title={t('about.backupTitle')}
        text={t('export.explanation')}
      />
    </ScrollScreen>
  );
}
