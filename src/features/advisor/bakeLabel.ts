import { t } from '@/i18n';
import type { Bake } from '@/lib/bake';
import type { Formatter } from '@/lib/format';

/** "Country Sourdough · 9 Jan" */
export function formatBakeLabel(bake: Bake, formatter: Formatter): string {
  return t('advisor.bake.name', {
    name: bake.snapshot.name,
    day: formatter.formatDay(bake.bakedAt),
  });
}
