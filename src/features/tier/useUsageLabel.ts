import { t } from '@/i18n';
import { FREE_RECORD_LIMITS, type RecordKind } from '@/lib/tier';
import { useFormatter } from '@/state/appContext';
import { useIsPro } from '@/state/entitlement';
import { useRecordCounts } from '@/state/journal';

/** Returns "4 of 10 free recipes", or "24 recipes" for Pro and past the limit. */
export function useUsageLabel(kind: RecordKind): string {
  const { formatCount } = useFormatter();
  const isPro = useIsPro();
  const count = useRecordCounts().data?.[kind];
  // A non-breaking space keeps the header's height while the count loads.
  if (count === undefined) return '\u00a0';

  const limit = FREE_RECORD_LIMITS[kind];
  if (!isPro && count <= limit) return t(`common.freeUsage.${kind}`, { used: count, limit });
  const key = kind === 'recipes' ? 'common.recipeCount' : 'common.bakeCount';
  return t(key, { count, total: formatCount(count) });
}
