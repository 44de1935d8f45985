import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/entry/CategoryIcon';
import { Button } from '@/components/ui/Button';
import { SelectRow } from '@/components/ui/form/SelectRow';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { joinFacts } from '@/lib/i18n/facts';
import type { CategoriesStage } from '@/lib/journal/importStages';
import {
  CATEGORY_TARGETS,
  type CategoryTarget,
  type FileCategory,
} from '@/lib/kakeibo/csv/categories';

/** A wrongly mapped column can hold thousands of distinct values. */
const PAGE_SIZE = 50;

const TARGET_ICONS: Record<CategoryTarget, IconName> = {
  ...CATEGORY_ICONS,
  income: 'arrow-bottom-left',
  skip: 'minus',
};

type Props = { stage: CategoriesStage; onChange: (stage: CategoriesStage) => void };

export function CategoriesStep({ stage, onChange }: Props) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function describeTarget(target: CategoryTarget): string {
    if (target === 'skip') return t('import.skip');
    return target === 'income' ? t('entryTypes.income') : t(`categories.${target}`);
  }

  function replaceCategory(index: number, category: FileCategory) {
    onChange({ ...stage, categories: stage.categories.with(index, category) });
  }

  const options = CATEGORY_TARGETS.map((value) => ({ value, label: describeTarget(value) }));
  return (
    <Section title={t('import.categoriesTitle')} caption={t('import.categoriesHint')}>
      {stage.categories.slice(0, visibleCount).map((category, index) => (
        <RowGroup key={category.name}>
          <SelectRow
            icon={TARGET_ICONS[category.target]}
            title={category.name || t('import.noCategory')}
            hint={joinFacts(
              t('import.rowCount', { count: category.rowCount }),
              !category.isRecognized && t('import.unrecognized'),
            )}
            options={options}
            value={category.target}
            onChange={(target) =>
              replaceCategory(index, { ...category, target, isRecognized: true })
            }
          />
          {category.name !== '' && category.target !== 'skip' && (
            <SwitchRow
              icon="tag-outline"
              title={t('import.keepAsTag')}
              isOn={category.keepAsTag}
              onChange={(keepAsTag) => replaceCategory(index, { ...category, keepAsTag })}
            />
          )}
        </RowGroup>
      ))}
      {stage.categories.length > visibleCount && (
        <Button
          variant="outlined"
          label={t('import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
