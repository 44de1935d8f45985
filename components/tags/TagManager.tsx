import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import type { Tag } from '@/lib/kakeibo/tag';
import { SPACING } from '@/lib/theme/metrics';

import { TagDialog } from './TagDialog';

type Props = { tags: Tag[]; onDelete: (tag: Tag) => void };

export function TagManager({ tags, onDelete }: Props) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ tag?: Tag } | null>(null);
  const createAction = { label: t('tags.new'), onPress: () => setDialog({}) };
  const closeDialog = () => setDialog(null);

  return (
    <>
      {tags.length === 0 ? (
        <EmptyMessage
          icon="tag-outline"
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
          action={createAction}
        />
      ) : (
        <Button variant="outlined" icon="plus" {...createAction} />
      )}
      <RowGroup>
        {tags.map((tag) => (
          <View key={tag.id} style={styles.row}>
            <View style={sharedStyles.fill}>
              <ListRow
                title={tag.name}
                aria-label={t('tags.editNamed', { name: tag.name })}
                leading={
                  <IconBadge>
                    <Typography variant="heading" allowFontScaling={false}>
                      {tag.emoji}
                    </Typography>
                  </IconBadge>
                }
                onPress={() => setDialog({ tag })}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              label={t('tags.deleteNamed', { name: tag.name })}
              onPress={() => onDelete(tag)}
            />
          </View>
        ))}
      </RowGroup>
      {dialog && (
        <TagDialog tag={dialog.tag} allTags={tags} onSaved={closeDialog} onDismiss={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.tight },
});
