import { useTranslation } from 'react-i18next';

import { ExportRows } from '@/components/backup/ExportRows';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Typography } from '@/components/ui/Typography';

export default function ExportRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('export.title')} headerLeft={<BackButton />}>
      <ExportRows formats={['database', 'csv']} />
      <Typography color="muted">{t('export.explanation')}</Typography>
    </ScrollScreen>
  );
}
