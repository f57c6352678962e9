import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';

/** "1 bake" or "20,000 bakes" */
export function formatBakeCount(count: number, formatter: Formatter): string {
  return t('common.bakeCount', { count, total: formatter.formatCount(count) });
}
