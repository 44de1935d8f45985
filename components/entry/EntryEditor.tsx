import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TagPicker } from '@/components/tags/TagPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { HeaderMenu } from '@/components/ui/screen/HeaderMenu';
import { CloseButton } from '@/components/ui/screen/LeaveButton';
import { RevealGroup } from '@/components/ui/screen/RevealGroup';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { getFieldError, getTextFieldProps } from '@/hooks/forms/fieldProps';
import { useEntryForm } from '@/hooks/forms/useEntryForm';
import { goBack } from '@/hooks/navigation';
import { useColumn } from '@/hooks/useColumn';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { listTags } from '@/lib/journal/tags';
import type { Day } from '@/lib/kakeibo/calendar';
import { ENTRY_TYPES, type Entry } from '@/lib/kakeibo/entry';
import { SPACING } from '@/lib/theme/metrics';

import { AmountHero } from './AmountHero';
import { CategoryPicker } from './CategoryPicker';
import { EntryDateField } from './EntryDateField';
import { SuggestionRow } from './SuggestionRow';

type Props = { entry?: Entry; initialDate?: Day };

/** Edits `entry`, or creates an entry when there is none. */
export function EntryEditor({ entry, initialDate }: Props) {
  const { t } = useTranslation();
  const { isCompact } = useColumn();
  const tags = useJournalQuery(listTags);
  const amountInputRef = useRef<TextInput>(null);
  const { form, amountOptions, ...actions } = useEntryForm({ entry, initialDate });
  const { values, setFieldValue } = form;
  const [resetCount, setResetCount] = useState(0);

  function returnToAmount() {
    setResetCount(resetCount + 1);
    amountInputRef.current?.focus();
  }

  const footer = (
    <ScreenFooter>
      {!isCompact && <Button label={t('common.cancel')} onPress={goBack} />}
      {entry ? (
        <Button
          isDestructive
          label={t('common.delete')}
          onPress={() => actions.deleteAndClose(entry.id)}
        />
      ) : (
        <Button
          label={t('entry.saveAndAddAnother')}
          onPress={() => actions.saveAndReset(returnToAmount)}
          style={sharedStyles.fill}
        />
      )}
      <Button variant="filled" label={t('common.save')} onPress={actions.saveAndClose} />
    </ScreenFooter>
  );

  return (
    <ScrollScreen
      title={entry ? t('entry.editTitle') : t('entry.newTitle')}
      pageKey={resetCount}
      submitCount={form.submitCount}
      headerLeft={<CloseButton />}
      headerRight={
        entry && (
          <HeaderMenu
            items={[
              { icon: 'repeat', label: t('entry.logAgain'), onPress: actions.saveCopyForToday },
            ]}
          />
        )
      }
      footer={footer}
      // Above the keyboard, Undo would cover a category just as the next entry is logged.
      showsToastInHeader={!entry}
    >
      <View style={styles.fields}>
        <Card style={styles.typeCard}>
          <SegmentedControl
            label={t('common.type')}
            options={ENTRY_TYPES.map((type) => ({ value: type, label: t(`entryTypes.${type}`) }))}
            value={values.type}
            onChange={(type) => setFieldValue('type', type)}
          />
        </Card>
        <RevealGroup style={styles.fields}>
          <AmountHero
            inputRef={amountInputRef}
            amountOptions={amountOptions}
            autoFocus={!entry}
            {...getTextFieldProps(form, 'amountText')}
          />
          {values.type === 'expense' ? (
            <CategoryPicker
              value={values.category}
              error={getFieldError(form, 'category')}
              onChange={(category) => setFieldValue('category', category)}
            />
          ) : (
            <Notice message={t('entry.incomeHint')} />
          )}
        </RevealGroup>
        {!entry && <SuggestionRow noteText={values.note} onSelect={actions.applySuggestion} />}
        <RowGroup>
          <TextField
            multiline
            label={t('common.note')}
            placeholder={t('common.optional')}
            {...getTextFieldProps(form, 'note')}
          />
          <EntryDateField
            value={values.date}
            error={form.errors.date}
            onChange={(date) => setFieldValue('date', date)}
          />
          {tags && (
            <TagPicker
              tags={tags}
              selectedIds={values.tagIds}
              onChange={(tagIds) => setFieldValue('tagIds', tagIds)}
            />
          )}
        </RowGroup>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.item },
  typeCard: { padding: SPACING.tight, borderRadius: 27 },
});
