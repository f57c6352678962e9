import dayjs from 'dayjs';

import type { RatingHistory } from '@/db/statistics';
import { formatBakeCount } from '@/features/bakes/bakeCountText';
import { t } from '@/i18n';
import type { Formatter } from '@/lib/format';
import type { MonthCount } from '@/lib/statistics';

/** Formats a YYYY-MM `month` with a Day.js `pattern`. */
export function formatMonth(month: string, pattern: 'MMM YYYY' | 'MMMM YYYY' | 'MMMM'): string {
  return dayjs(`${month}-01`).format(pattern);
}

export function describeRatingChart(
  { recipe, points }: RatingHistory,
  formatter: Formatter,
): string {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return recipe.name;

  const formatRating = (rating: number): string => formatter.formatNumber(rating, 1);
  if (points.length === 1) {
    return t('statistics.rating.singleSummary', {
      recipe: recipe.name,
      rating: formatRating(first.averageRating),
      day: formatter.formatDay(first.firstDay),
    });
  }
  const ratings = points.map((point) => point.averageRating);
  return t('statistics.rating.summary', {
    recipe: recipe.name,
    bakes: formatBakeCount(recipe.bakeCount, formatter),
    firstRating: formatRating(first.averageRating),
    firstDay: formatter.formatDay(first.firstDay),
    lastRating: formatRating(last.averageRating),
    lastDay: formatter.formatDay(last.lastDay),
    lowest: formatRating(Math.min(...ratings)),
    highest: formatRating(Math.max(...ratings)),
  });
}

export function getRatingCaption({ recipe, points }: RatingHistory): string {
  if (recipe.bakeCount === 1) return t('statistics.rating.singleBake');
  if (recipe.bakeCount === points.length) return t('statistics.rating.eachBake');
  return t('statistics.rating.groupedBakes');
}

export function describeMonthlyChart(counts: MonthCount[], formatter: Formatter): string {
  const monthTexts = counts
    .filter(({ bakeCount }) => bakeCount > 0)
    .map(({ month, bakeCount }) => {
      return `${formatMonth(month, 'MMMM YYYY')}: ${formatBakeCount(bakeCount, formatter)}.`;
    });
  return t('statistics.months.summary', {
    counts: monthTexts.join(' ') || t('statistics.months.none'),
  });
}

/** Names the busiest month, the most recent one on a tie. */
export function getMonthlyCaption(counts: MonthCount[], formatter: Formatter): string {
  const maxCount = Math.max(...counts.map(({ bakeCount }) => bakeCount));
  const busiest = counts.filter(({ bakeCount }) => bakeCount === maxCount).at(-1);
  if (!busiest || maxCount === 0) return t('statistics.months.none');
  return t('statistics.months.busiest', {
    month: formatMonth(busiest.month, 'MMMM'),
    bakes: formatBakeCount(maxCount, formatter),
  });
}
