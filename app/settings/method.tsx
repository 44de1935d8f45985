import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { TextCard } from '@/components/settings/TextCard';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { Typography } from '@/components/ui/Typography';
import { CATEGORIES } from '@/lib/kakeibo/category';

export default function MethodRoute() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('method.title')} headerLeft={<BackButton />}>
      <Typography color="muted">{t('method.introduction')}</Typography>
      <TextCard
        icon="notebook-edit-outline"
        title={t('method.planTitle')}
        text={t('method.plan')}
      />
      <TextCard icon="pencil-outline" title={t('method.trackTitle')} text={t('method.track')} />
      <RowGroup>
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            leading={<CategoryIcon category={category} />}
            title={t(`categories.${category}`)}
            caption={t(`method.categories.${category}`)}
          />
        ))}
      </RowGroup>
      <TextCard icon="feather" title={t('method.reflectTitle')} text={t('method.reflect')} />
      <Button
        variant="outlined"
        label={t('journal.backToMonth')}
        onPress={() => router.dismissTo('/')}
      />
    </ScrollScreen>
  );
}
