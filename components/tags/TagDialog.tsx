import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { DialogContent } from '@/components/ui/overlay/Dialog';
import { RowGroup } from '@/components/ui/RowGroup';
import { getTextFieldProps } from '@/hooks/forms/fieldProps';
import { useTagForm, type TagFormOptions } from '@/hooks/forms/useTagForm';

import { EmojiGrid } from './EmojiGrid';

type Props = TagFormOptions & { onDismiss: () => void };

function TagForm({ onDismiss, ...formOptions }: Props) {
  const { t } = useTranslation();
  const { form, submitTag } = useTagForm(formOptions);
  const emojiField = getTextFieldProps(form, 'emoji');

  return (
    <DialogContent
      title={formOptions.tag ? t('tags.edit') : t('tags.new')}
      isForm
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onDismiss} />
          <Button variant="filled" label={t('common.save')} onPress={submitTag} />
        </>
      }
    >
      <RowGroup>
        <TextField
          autoFocus
          label={t('tags.name')}
          onSubmitEditing={submitTag}
          {...getTextFieldProps(form, 'name')}
        />
        <TextField
          label={t('tags.emoji')}
          placeholder={t('tags.emojiPlaceholder')}
          {...emojiField}
        />
      </RowGroup>
      <EmojiGrid value={emojiField.value} onChange={emojiField.onChangeText} />
    </DialogContent>
  );
}

export function TagDialog(props: Props) {
  // Portal forwards props one render late, which resets a native input's text on each keystroke.
  // The form's state therefore lives inside it.
  return (
    <Portal>
      <TagForm {...props} />
    </Portal>
  );
}
