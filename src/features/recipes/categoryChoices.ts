import { t } from '@/i18n';
import { CATEGORIES, type Category } from '@/lib/recipe';
import type { Choice } from '@/ui/Chip';

export function listCategoryChoices(): Choice<Category>[] {
  return CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) }));
}
