import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { saveTag } from '@/lib/journal/tags';
import {
  DEFAULT_TAG_EMOJI,
  findTagNameIssue,
  isSingleEmoji,
  MAX_TAG_NAME_LENGTH,
  type Tag,
} from '@/lib/kakeibo/tag';

import { useAction } from '../useAction';
import { useJournal } from '../useJournal';
import { createStringSchema } from './useFieldSchemas';

export type TagFormOptions = {
  /** The tag to edit. Without it the form creates one. */
  tag?: Tag;
  allTags: Tag[];
  onSaved: (tag: Tag) => void;
};

function resolveEmoji(text: string): string {
  return text.trim() || DEFAULT_TAG_EMOJI;
}

export function useTagForm({ tag, allTags, onSaved }: TagFormOptions) {
  const { t } = useTranslation();
  const journal = useJournal();
  const { runAction } = useAction();
  const otherTags = allTags.filter(({ id }) => id !== tag?.id);

  const form = useFormik({
    initialValues: { name: tag?.name ?? '', emoji: tag?.emoji ?? '' },
    validationSchema: object({
      name: createStringSchema((name) => {
        const issue = findTagNameIssue(name, otherTags);
        return issue && t(`validation.tagName.${issue}`, { max: MAX_TAG_NAME_LENGTH });
      }),
      emoji: createStringSchema((emoji) =>
        isSingleEmoji(resolveEmoji(emoji)) ? null : t('validation.singleEmoji'),
      ),
    }),
    async onSubmit({ name, emoji }) {
      onSaved(await saveTag(journal, { name, emoji: resolveEmoji(emoji) }, tag?.id));
    },
  });

  return { form, submitTag: () => runAction(form.submitForm) };
}
