import { Icon, type IconName } from '@/components/ui/Icon';
import type { ByCategory, Category } from '@/lib/kakeibo/category';

export const CATEGORY_ICONS: ByCategory<IconName> = {
  needs: 'basket-outline',
  wants: 'heart-outline',
  culture: 'book-open-page-variant-outline',
  unexpected: 'umbrella-outline',
};

type Props = {
  /** null for income. */
  category: Category | null;
  size?: number;
};

export function CategoryIcon({ category, size = 20 }: Props) {
  return category ? (
    <Icon name={CATEGORY_ICONS[category]} color={category} size={size} />
  ) : (
    <Icon name="arrow-bottom-left" color="positive" size={size} />
  );
}
