import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';

export function formatStageMinutes(minutes: number, formatter: Formatter): string {
  return minutes === 0 ? t('bakes.skipped') : formatter.formatDuration(minutes);
}
